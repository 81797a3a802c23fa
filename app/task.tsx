import { TaskDetailSheet } from '@/components/tasks/TaskDetailSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function TaskRoute() {
  const taskId = useSearchParam('taskId');
  return <TaskDetailSheet key={taskId} taskId={taskId} />;
}
