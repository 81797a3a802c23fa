import { WhyOnTopSheet } from '@/components/comparisons/WhyOnTopSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function WhyOnTopRoute() {
  const scopeId = useSearchParam('scopeId') || 'today';
  return <WhyOnTopSheet key={scopeId} scopeId={scopeId} />;
}
