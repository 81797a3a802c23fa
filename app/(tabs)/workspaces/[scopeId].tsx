import { useLocalSearchParams } from 'expo-router';

import { RankingScreen } from '@/components/ranking/RankingScreen';

export default function WorkspaceRoute() {
  const { scopeId } = useLocalSearchParams<{ scopeId: string }>();
  return <RankingScreen key={scopeId} scopeId={scopeId} />;
}
