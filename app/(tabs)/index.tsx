import { RankingScreen } from '@/components/ranking/RankingScreen';

export default function TodayRoute() {
  return <RankingScreen scopeId="today" />;
}
