import { formatCount } from '@/lib/text/plural';
import type { Scope } from '@/types/scope';
import type { CompareAction } from '@/types/widgetAction';
import type { WidgetChoice, WidgetPair } from '@/types/widgetContent';
import type { ScopeSummary, SnapshotTask } from '@/types/widgetSnapshot';

import { buildWidgetTask, type TaskContext } from './taskContent';

export interface PairContext extends TaskContext {
  scope: Scope;
  /** The newest timestamp of any stored record or pending answer. */
  newestTimestamp: number;
}

/** Returns null when every slot is confirmed. */
export function buildPair(summary: ScopeSummary, context: PairContext): WidgetPair | null {
  const { nextChoices, remainingComparisonCount, candidateCount, endedReviewStartedAt } = summary;
  if (nextChoices.length === 0) return null;

  function buildChoice(winner: SnapshotTask, loser: SnapshotTask): WidgetChoice {
    const task = buildWidgetTask(winner, context);
    const payload: CompareAction['payload'] = {
      scopeId: context.scope.id,
      winnerId: winner.id,
      loserId: loser.id,
      minCreatedAt: context.newestTimestamp + 1,
      endedReviewStartedAt,
    };
    const accessibilityLabel = `Choose ${task.accessibilityLabel}`;
    return { ...task, button: { kind: 'compare', payload: JSON.stringify(payload), accessibilityLabel } };
  }

  const [firstTask, secondTask] = nextChoices;
  const slot = summary.rankedTasks.length + 1;
  // Deciding a slot with no known order takes one comparison fewer than there are unranked tasks.
  const progress = Math.max(0, 1 - remainingComparisonCount / (candidateCount - slot));
  const remainingText = `${formatCount(remainingComparisonCount, 'comparison')} left`;
  return {
    heading: slot === 1 ? 'Which matters more?' : `Which is #${slot}?`,
    shortHeading: 'Pick one',
    remainingLabel: `${remainingComparisonCount} left`,
    gauge: { valueLabel: String(remainingComparisonCount), unitLabel: 'left', progress },
    accessibilityLabel: slot === 1 ? remainingText : `${remainingText} for #${slot}`,
    choices: [buildChoice(firstTask, secondTask), buildChoice(secondTask, firstTask)],
  };
}
