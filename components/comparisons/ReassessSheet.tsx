import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import without from 'lodash/without';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { TaskChecklist } from '@/components/selection/TaskChecklist';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAnimatedList } from '@/hooks/useAnimatedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { reassessTasks } from '@/stores/actions/comparisons';
import type { AppState } from '@/stores/appStore';
import { selectListedComparisons } from '@/stores/selectors/comparisons';
import { selectListedTasks } from '@/stores/selectors/ranking';
import { selectOpenTasks, selectTasks, selectTasksById } from '@/stores/selectors/tasks';

import { ChosenTaskPills } from './ChosenTaskPills';
import { CleanupSection } from './CleanupSection';
import { buildReassessItems, type ReassessItem } from './reassessItems';
import { ReassessListItem } from './ReassessListItem';

const NO_TASKS_MESSAGE = {
  title: 'Nothing to reassess',
  text: 'Once you have tasks here, you can clear their answers and compare them again.',
};
const NO_CHOICE_MESSAGE = {
  title: 'No task chosen',
  text: 'When a task’s rank feels wrong, choose it here to compare it again.',
};

interface ReassessSheetProps {
  /** Limits the tasks that can be chosen. Null offers every open task. */
  scopeId: string | null;
  /** The initially chosen task. Null chooses the first listed task. */
  taskId: string | null;
}

export function ReassessSheet({ scopeId, taskId }: ReassessSheetProps) {
  const store = useAppStore();
  const { listRef } = useAnimatedList<ReassessItem>();
  const tasks = useAppSelector((state) =>
    scopeId ? selectListedTasks(state, scopeId) : selectOpenTasks(state),
  );
  const tasksById = useAppSelector(selectTasksById);
  const comparisons = useAppSelector((state) => selectListedComparisons(state, scopeId));
  const [isChoosing, setIsChoosing] = useState(false);
  const [requestedIds, setRequestedIds] = useState(taskId ? [taskId] : tasks.slice(0, 1).map(({ id }) => id));
  const chosenTasks = useAppSelector(useShallow((state: AppState) => selectTasks(state, requestedIds)));
  const chosenIds = chosenTasks.map(({ id }) => id);
  const hasTasks = tasks.length > 0;

  if (isChoosing) {
    return (
      <Sheet
        title="Choose tasks"
        rightAction={{ label: 'Done', onPress: () => setIsChoosing(false) }}
        isScrollable={false}
      >
        <TaskChecklist tasks={tasks} selectedIds={chosenIds} onChange={setRequestedIds} />
      </Sheet>
    );
  }

  function closeAndReassess() {
    router.back();
    reassessTasks(store, scopeId, chosenIds);
  }

  return (
    <Sheet
      title="Reassess"
      rightAction={{ label: 'Done', onPress: () => router.back() }}
      isScrollable={false}
      footer={
        hasTasks && (
          <Button label="Reassess all" isDisabled={chosenIds.length === 0} onPress={closeAndReassess} />
        )
      }
    >
      <FlashList
        ref={listRef}
        data={buildReassessItems(chosenTasks, comparisons, tasksById)}
        renderItem={({ item }) => <ReassessListItem item={item} />}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          hasTasks ? (
            <ChosenTaskPills
              tasks={chosenTasks}
              onRemove={(task) => setRequestedIds(without(chosenIds, task.id))}
              onChoose={() => setIsChoosing(true)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="compare" {...(hasTasks ? NO_CHOICE_MESSAGE : NO_TASKS_MESSAGE)} />
        }
        ListFooterComponent={<CleanupSection comparisons={comparisons} />}
      />
    </Sheet>
  );
}
