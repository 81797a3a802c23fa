import { useLocalSearchParams } from 'expo-router';

import { WhyOnTopSheet } from '@/components/comparisons/WhyOnTopSheet';

export default function WhyOnTopRoute() {
  const { scopeId = 'today' } = useLocalSearchParams<{ scopeId?: string }>();
  return <WhyOnTopSheet scopeId={scopeId} />;
}
