import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/plural';
import { selectListedComparisons } from '@/stores/selectors/comparisons';

export function ReassessRow({ taskId, onPress }: { taskId: string; onPress: () => void }) {
  const comparisons = useAppSelector((state) => selectListedComparisons(state, null));
  const comparisonCount = comparisons.filter(
    ({ winnerId, loserId }) => winnerId === taskId || loserId === taskId,
  ).length;

  return (
    <RowGroup>
      <Row
        icon="compare"
        label="Reassess"
        value={comparisonCount === 0 ? 'No comparisons' : formatCount(comparisonCount, 'comparison')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
