import { useEffect, useState } from 'react';

import { openReschedule } from '@/components/app/openSheet';
import { DeleteTasksDialog } from '@/components/tasks/DeleteTasksDialog';
import { ListMenu } from '@/components/tasks/ListMenu';
import { BottomBar } from '@/components/ui/BottomBar';
import { useAppStore } from '@/hooks/useAppStore';
import { reassessTasks } from '@/stores/actions/comparisons';
import { completeTasks, deleteTasks, moveTasks } from '@/stores/actions/tasks';
import type { Task } from '@/types/task';

interface BulkActionBarProps {
  scopeId: string;
  tasks: Task[];
  /** Called once an action has been committed. A cancelled action keeps the selection. */
  onDone: () => void;
}

export function BulkActionBar({ scopeId, tasks, onDone }: BulkActionBarProps) {
  const store = useAppStore();
  const [openPrompt, setOpenPrompt] = useState<'move' | 'delete' | null>(null);
  const taskIds = tasks.map((task) => task.id);
  const isDisabled = taskIds.length === 0;

  // Reschedule commits on another route, so the notice of a new undo step signals that an action is done.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.notice !== previousState.notice && state.notice?.undoEntryId) onDone();
      }),
    [store, onDone],
  );

  function reassessSelection() {
    reassessTasks(store, scopeId, taskIds);
    // Tasks without comparisons produce no undo step.
    onDone();
  }

  return (
    <>
      <BottomBar
        items={[
          {
            label: 'Complete',
            icon: 'checkCircle',
            isDisabled,
            onPress: () => completeTasks(store, taskIds),
          },
          { label: 'Reschedule', icon: 'calendar', isDisabled, onPress: () => openReschedule(taskIds) },
          { label: 'Move', icon: 'folder', isDisabled, onPress: () => setOpenPrompt('move') },
          { label: 'Reassess', icon: 'refresh', isDisabled, onPress: reassessSelection },
          {
            label: 'Delete',
            icon: 'trash',
            isDisabled,
            isDestructive: true,
            onPress: () => setOpenPrompt('delete'),
          },
        ]}
      />
      <ListMenu
        isOpen={openPrompt === 'move'}
        onSelect={(listId) => moveTasks(store, taskIds, listId)}
        onClose={() => setOpenPrompt(null)}
      />
      <DeleteTasksDialog
        isOpen={openPrompt === 'delete'}
        tasks={tasks}
        onConfirm={() => deleteTasks(store, taskIds)}
        onClose={() => setOpenPrompt(null)}
      />
    </>
  );
}
