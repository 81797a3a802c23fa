import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View, YStack } from 'tamagui';

import { RemindersBanners } from '@/components/reminders/RemindersBanners';
import { StorageBanners } from '@/components/sync/StorageBanners';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAnimatedListRef } from '@/hooks/useAnimatedListRef';
import { useExpiringState } from '@/hooks/useExpiringState';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectRanking, selectSections } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';

import { ComparisonCard, type RecentAnswer } from './ComparisonCard';
import { buildListItems, type ListItem } from './listItems';
import { OverdueOffer } from './OverdueOffer';
import { TaskRow } from './TaskRow';
import { TopSlot } from './TopSlot';

/** The second tap of a double tap must not act on content that the user has not seen. */
const INPUT_LOCK_DURATION_MS = 250;
/** FlashList's default keeps the first visible row in position, which would scroll the choices when rows reorder. */
const FIXED_SCROLL_OFFSET = { disabled: true };

export function RankingList({ scope }: { scope: Scope }) {
  const listRef = useAnimatedListRef<ListItem>();
  const ranking = useFocusedSelector((state) => selectRanking(state, scope.id));
  const sections = useFocusedSelector((state) => selectSections(state, scope.id));
  const [recentAnswer, setRecentAnswer] = useExpiringState<RecentAnswer>(INPUT_LOCK_DURATION_MS);
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const items = useMemo(() => buildListItems(sections, isOverdueExpanded), [sections, isOverdueExpanded]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === 'task' ? (
        <TaskRow task={item.task} rank={item.rank} scopeKind={scope.kind} />
      ) : (
        <SectionHeader
          title={item.title}
          count={item.count}
          isExpanded={isOverdueExpanded}
          onToggle={item.isCollapsible ? () => setIsOverdueExpanded(!isOverdueExpanded) : undefined}
        />
      ),
    [scope.kind, isOverdueExpanded],
  );

  return (
    <View flex={1} collapsable={false} pointerEvents={recentAnswer ? 'none' : 'auto'}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        ListHeaderComponent={
          <YStack gap="$md" paddingBottom={ranking.rankedTasks.length > 1 ? '$sm' : 0}>
            <StorageBanners />
            <RemindersBanners />
            {scope.kind === 'today' && <OverdueOffer />}
            <TopSlot scope={scope} ranking={ranking} />
            {ranking.nextChoices.length > 0 && (
              <ComparisonCard
                scope={scope}
                ranking={ranking}
                recentAnswer={recentAnswer}
                onAnswer={setRecentAnswer}
              />
            )}
          </YStack>
        }
      />
    </View>
  );
}
