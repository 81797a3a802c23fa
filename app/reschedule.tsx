import { RescheduleSheet } from '@/components/tasks/RescheduleSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function RescheduleRoute() {
  const taskIdsJson = useSearchParam('taskIds');
  return <RescheduleSheet key={taskIdsJson} taskIdsJson={taskIdsJson} />;
}
