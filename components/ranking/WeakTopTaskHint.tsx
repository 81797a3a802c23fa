import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppStore } from '@/hooks/useAppStore';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatAge } from '@/lib/dates/labels';
import { findWeakTopTask, type Ranking } from '@/lib/ranking';
import { startReview } from '@/stores/actions/reviews';
import { createSelector } from '@/stores/selectors/createSelector';
import { selectOpenReviews } from '@/stores/selectors/scopes';

const selectHintText = createSelector(
  [
    (_state, ranking: Ranking) => ranking,
    (state) => state.comparisons,
    selectOpenReviews,
    (state) => state.now,
  ],
  (ranking, comparisons, openReviews, now): string | null => {
    const finding = findWeakTopTask({ ranking, comparisons, openReviews, now });
    if (finding?.reason === 'stale') return `Ranked ${formatAge(now - finding.newestWinAt)} ago.`;
    // A tie can confirm #1 between two questions, and a new line would then move the choices.
    return finding && ranking.nextChoices.length === 0 ? 'Won only on ties.' : null;
  },
);

export function WeakTopTaskHint({ scopeId, ranking }: { scopeId: string; ranking: Ranking }) {
  const store = useAppStore();
  const hintText = useFocusedSelector((state) => selectHintText(state, ranking));
  if (!hintText) return null;

  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      marginBottom={-8}
      onPress={() => startReview(store, scopeId)}
    >
      <Icon name="clock" size={14} />
      <Text variant="caption" color="$secondaryColor" flexShrink={1}>
        {hintText}{' '}
        <Text variant="label" color="$accentColor">
          Review?
        </Text>
      </Text>
    </Touchable>
  );
}
