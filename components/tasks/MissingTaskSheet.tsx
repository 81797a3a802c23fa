import { MessageSheet } from '@/components/app/MessageSheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectFinishedTasks } from '@/stores/selectors/tasks';

const MISSING_TASK_STATES = {
  taskCompleted: {
    icon: 'checkCircle',
    tone: 'success',
    title: 'This reminder is already done',
    text: 'You can still find it under Completed in the Reminders app.',
  },
  taskDeleted: {
    icon: 'trash',
    title: 'This reminder was deleted',
    text: 'It’s no longer in your lists. Your other tasks keep their order.',
  },
  unknown: {
    icon: 'search',
    title: 'Reminder not found',
    text: 'It may have been deleted, or it hasn’t reached this device yet.',
  },
} as const;

/** Describes why the task with `taskId` is not among the open tasks. */
export function useMissingTaskState(taskId: string) {
  const reason = useAppSelector((state) => {
    const currentId = state.taskIdAliases.get(taskId) ?? taskId;
    return selectFinishedTasks(state).find(({ id }) => id === currentId)?.reason;
  });
  return MISSING_TASK_STATES[reason ?? 'unknown'];
}

export function MissingTaskSheet({ title, taskId = '' }: { title: string; taskId?: string }) {
  const missingTaskState = useMissingTaskState(taskId);

  return <MessageSheet sheetTitle={title} {...missingTaskState} />;
}
