import { NewReminderSheet } from '@/components/tasks/NewReminderSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function NewReminderRoute() {
  const scopeId = useSearchParam('scopeId');
  return <NewReminderSheet key={scopeId} scopeId={scopeId} />;
}
