import { PlanSheet } from '@/components/planning/PlanSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function PlanRoute() {
  const dayParam = useSearchParam('day');
  return <PlanSheet key={dayParam} dayParam={dayParam} />;
}
