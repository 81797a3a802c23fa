import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { MessageSheet } from '@/components/app/MessageSheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { describeTasks } from '@/lib/tasks/quotedTitles';
import { rescheduleTasks } from '@/stores/actions/tasks';
import { selectIsTaskWritable, selectTasks } from '@/stores/selectors/tasks';

import { DueDateSheet } from './due/DueDateSheet';
import { MissingTaskSheet } from './MissingTaskSheet';
import { TasksGate } from './TasksGate';

const TITLE = 'Reschedule';

/** Returns no ids for a malformed link. */
function parseTaskIds(taskIdsJson: string): string[] {
  try {
    return [...new Set(z.array(z.string()).parse(JSON.parse(taskIdsJson)))];
  } catch {
    return [];
  }
}

export function RescheduleSheet({ taskIdsJson }: { taskIdsJson: string }) {
  const store = useAppStore();
  const taskIds = parseTaskIds(taskIdsJson);
  const tasks = useAppSelector(useShallow((state) => selectTasks(state, taskIds)));
  const hasWritableTask = useAppSelector((state) => tasks.some((task) => selectIsTaskWritable(state, task)));
  // Closing through state makes a double tap close one sheet, not also the task detail below it.
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  if (tasks.length === 0) {
    return (
      <TasksGate title={TITLE}>
        <MissingTaskSheet title={TITLE} taskId={taskIds.length === 1 ? taskIds[0] : undefined} />
      </TasksGate>
    );
  }

  if (!hasWritableTask) {
    return (
      <MessageSheet
        sheetTitle={TITLE}
        icon="lock"
        title="This list is read-only"
        text="Only its owner can change due dates."
      />
    );
  }

  return (
    <DueDateSheet
      title={TITLE}
      caption={describeTasks(tasks)}
      tasks={tasks}
      onCancel={router.back}
      onSave={(change, options) => {
        rescheduleTasks(store, taskIds, change, options);
        setIsSaved(true);
      }}
    />
  );
}
