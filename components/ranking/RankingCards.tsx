import { memo } from 'react';
import { YStack } from 'tamagui';

import { RemindersBanners } from '@/components/reminders/RemindersBanners';
import { StorageBanners } from '@/components/sync/StorageBanners';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectRanking } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';

import { ComparisonCard } from './ComparisonCard';
import { OverdueOffer } from './OverdueOffer';
import type { RecentAnswerStore } from './recentAnswerStore';
import { TopSlot } from './TopSlot';

interface RankingCardsProps {
  scope: Scope;
  answerStore: RecentAnswerStore;
}

export const RankingCards = memo(function RankingCards({ scope, answerStore }: RankingCardsProps) {
  const ranking = useFocusedSelector((state) => selectRanking(state, scope.id));
  return (
    <YStack gap="$md" paddingBottom={ranking.rankedTasks.length > 1 ? '$sm' : 0}>
      <StorageBanners />
      <RemindersBanners />
      {scope.kind === 'today' && <OverdueOffer />}
      <TopSlot scope={scope} ranking={ranking} />
      {ranking.nextChoices.length > 0 && (
        <ComparisonCard answerStore={answerStore} scope={scope} ranking={ranking} />
      )}
    </YStack>
  );
});
