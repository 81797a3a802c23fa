import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusCard } from '@/components/ui/StatusCard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { formatCount } from '@/lib/text/plural';
import { deleteComparisonsById } from '@/stores/actions/comparisons';
import { selectTasksById } from '@/stores/selectors/tasks';
import type { Comparison } from '@/types/comparison';

/** Flags the `comparisons` that name a task which is neither open nor known to be finished. */
export function CleanupSection({ comparisons }: { comparisons: Comparison[] }) {
  const store = useAppStore();
  const tasksById = useAppSelector(selectTasksById);
  const widgetCompletedTaskIds = useAppSelector((state) => state.widgetCompletedTaskIds);

  function getAbsentIds({ winnerId, loserId }: Comparison): string[] {
    return [winnerId, loserId].filter((id) => !tasksById.has(id) && !widgetCompletedTaskIds.includes(id));
  }

  const orphanedComparisons = comparisons.filter((comparison) => getAbsentIds(comparison).length > 0);
  const absentCount = new Set(orphanedComparisons.flatMap(getAbsentIds)).size;
  if (absentCount === 0) return null;

  return (
    <>
      <SectionHeader title="Needs cleanup" count={absentCount} />
      <StatusCard
        icon="warning"
        tone="warning"
        title={absentCount === 1 ? 'Task not found' : `${absentCount} tasks not found`}
        text={`Deleted, or not on this device yet. ${formatCount(orphanedComparisons.length, 'comparison')}.`}
        action={{
          label: 'Clean up',
          onPress: () =>
            deleteComparisonsById(
              store,
              orphanedComparisons.map(({ id }) => id),
            ),
        }}
      />
    </>
  );
}
