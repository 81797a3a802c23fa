import { RankingScreen } from '@/components/ranking/RankingScreen';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function WorkspaceRoute() {
  const scopeId = useSearchParam('scopeId');
  return <RankingScreen key={scopeId} scopeId={scopeId} />;
}
