import { TasksGate } from '@/components/tasks/TasksGate';
import { DAY_NAMES } from '@/lib/scopes/days';
import { dayKindSchema } from '@/types/scope';

import { PlanForm } from './PlanForm';

/** A link with a missing or unknown `dayParam` plans today. */
export function PlanSheet({ dayParam }: { dayParam: string }) {
  const day = dayKindSchema.catch('today').parse(dayParam);

  return (
    <TasksGate title={`Plan ${DAY_NAMES[day]}`}>
      <PlanForm day={day} />
    </TasksGate>
  );
}
