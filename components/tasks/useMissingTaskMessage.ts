import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCurrentTaskId, selectFinishedTasks } from '@/stores/selectors/tasks';

const MESSAGES_BY_REASON = {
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
export function useMissingTaskMessage(taskId: string) {
  const reason = useAppSelector((state) => {
    const currentId = selectCurrentTaskId(state, taskId);
    return selectFinishedTasks(state).find(({ id }) => id === currentId)?.reason;
  });
  return MESSAGES_BY_REASON[reason ?? 'unknown'];
}
