import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type Ref, useCallback, useMemo, useState } from 'react';

import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Sections } from '@/lib/scopes/sections';
import type { Scope } from '@/types/scope';

import { buildListItems, type ListItem } from './listItems';
import { RankingCards } from './RankingCards';
import type { RecentAnswerStore } from './recentAnswerStore';
import { TaskRow } from './TaskRow';

/** FlashList's default keeps the first visible row in position, which would scroll the choices when rows reorder. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RankingRowsProps {
  listRef: Ref<FlashListRef<ListItem>>;
  scope: Scope;
  answerStore: RecentAnswerStore;
  sections: Sections;
  isInputLocked: boolean;
}

function RankingRowsContent({ listRef, scope, answerStore, sections }: RankingRowsProps) {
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
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      ListHeaderComponent={<RankingCards scope={scope} answerStore={answerStore} />}
    />
  );
}

/** Skips rendering during the input lock, so the frame of an answer renders only the cards above the rows. */
export const RankingRows = memo(RankingRowsContent, (_previousProps, nextProps) => nextProps.isInputLocked);
