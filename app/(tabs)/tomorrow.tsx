import { RankingScreen } from '@/components/ranking/RankingScreen';

export default function TomorrowRoute() {
  return <RankingScreen scopeId="tomorrow" />;
}
