import { useLocalSearchParams } from 'expo-router';

import { ReassessSheet } from '@/components/comparisons/ReassessSheet';

export default function ReassessRoute() {
  const { scopeId, taskId } = useLocalSearchParams<{ scopeId?: string; taskId?: string }>();
  return <ReassessSheet scopeId={scopeId} taskId={taskId} />;
}
