import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAnimatedList } from '@/hooks/useAnimatedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { explainTopTask, type ExplanationRow } from '@/lib/ranking';
import { deleteTopTaskWin } from '@/stores/actions/comparisons';
import { startReview } from '@/stores/actions/reviews';
import { selectRanking, selectRankingInput } from '@/stores/selectors/ranking';
import { selectTasksById } from '@/stores/selectors/tasks';

import { ComparisonRow } from './ComparisonRow';
import { ExplanationHeader } from './ExplanationHeader';
import { getRowRemarks } from './explanationText';

const HEADER_PROPS = {
  title: 'Why it’s on top',
  rightAction: { label: 'Done', onPress: () => router.back() },
};

export function WhyOnTopSheet({ scopeId }: { scopeId: string }) {
  const store = useAppStore();
  const { listRef } = useAnimatedList<ExplanationRow>();
  const rankingInput = useAppSelector((state) => selectRankingInput(state, scopeId));
  const ranking = useAppSelector((state) => selectRanking(state, scopeId));
  const tasksById = useAppSelector(selectTasksById);

  // The sheet stays on its task when deleting a comparison unconfirms it.
  const topTask = ranking.rankedTasks.at(0);
  const [initialTaskId] = useState(topTask?.id);
  const task = topTask ?? ranking.otherTasks.find(({ id }) => id === initialTaskId);
  const rows = useMemo(() => (task ? explainTopTask(rankingInput, task.id) : []), [rankingInput, task]);

  if (!task) {
    return (
      <Sheet {...HEADER_PROPS}>
        <EmptyState
          icon="compare"
          title="No #1 yet"
          text="Once a task has beaten all the others, the answers behind it show up here."
        />
      </Sheet>
    );
  }

  function closeAndReview() {
    router.back();
    startReview(store, scopeId);
  }

  function renderFooter() {
    if (!topTask) return <Button label="Compare now" onPress={router.back} />;
    if (rows.length === 0) return null;
    return (
      <Button
        variant="tinted"
        icon="refresh"
        label="Review with fresh comparisons"
        onPress={closeAndReview}
      />
    );
  }

  return (
    <Sheet {...HEADER_PROPS} isScrollable={false} footer={renderFooter()}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.comparison.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item: row }) => (
          <ComparisonRow
            isWin
            opponent={row.beatenTask}
            createdAt={row.comparison.createdAt}
            remarks={getRowRemarks(row, tasksById)}
            onDelete={() => deleteTopTaskWin(store, scopeId, row)}
          />
        )}
        ListHeaderComponent={
          <>
            <ExplanationHeader task={task} ranking={ranking} rows={rows} />
            {rows.length > 0 && <SectionHeader title="Your comparisons" count={rows.length} />}
          </>
        }
        ListFooterComponent={
          rows.length > 0 ? (
            <Text variant="caption" padding={2}>
              Swipe a comparison to delete it. The ranking updates at once.
            </Text>
          ) : null
        }
      />
    </Sheet>
  );
}
