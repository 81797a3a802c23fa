import { getDeadline } from '@/lib/dates/dueDate';
import { sortByTieOrder } from '@/lib/ranking';
import type { DeadlinesContent, WidgetTimeline } from '@/types/widgetContent';
import type { DeadlinesSnapshot } from '@/types/widgetSnapshot';

import { buildDeadlinesContent, buildDeadlinesMessageContent, selectDeadlines } from './deadlinesContent';
import { NO_DATA_MESSAGE } from './messages';
import { getEffectiveActions, matchCompletions } from './pendingActions';
import { buildStaticTimeline, buildTimeline, type TimelineInput } from './timeline';

export function buildDeadlinesTimeline({
  snapshot,
  pendingActions,
  now,
}: TimelineInput<DeadlinesSnapshot>): WidgetTimeline<DeadlinesContent> {
  if (!snapshot) return buildStaticTimeline(now, buildDeadlinesMessageContent(NO_DATA_MESSAGE));
  const { data, appliedActionIds, currentContent } = snapshot;
  if (!data) return buildStaticTimeline(now, currentContent);

  const completions = getEffectiveActions(pendingActions, appliedActionIds).filter(
    ({ kind }) => kind === 'complete',
  );
  const completionsByTaskId = matchCompletions(completions, data.tasks);
  // The order of date-only and timed tasks depends on the time zone, which can change after publishing.
  const tasks = sortByTieOrder(data.tasks.filter((task) => !completionsByTaskId.has(task.id)));
  const context = { lists: data.lists, unsyncedCount: completions.length };

  return buildTimeline(now, (startDate) => {
    const selections = selectDeadlines({ ...data, tasks }, startDate);
    const visibleTasks = selections.large.tasks;
    const deadlines = visibleTasks.flatMap((task) => getDeadline(task) ?? []);
    return {
      endDate: Math.min(...deadlines.filter((deadline) => deadline > startDate)),
      visibleTasks,
      buildContent: (date) => buildDeadlinesContent(selections, { ...context, now: date }),
    };
  });
}
