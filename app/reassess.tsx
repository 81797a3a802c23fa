import { ReassessSheet } from '@/components/comparisons/ReassessSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function ReassessRoute() {
  const scopeId = useSearchParam('scopeId');
  const taskId = useSearchParam('taskId');
  return <ReassessSheet key={`${scopeId}/${taskId}`} scopeId={scopeId || null} taskId={taskId || null} />;
}
