import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { useListGroups } from '@/hooks/useListGroups';
import { buildPlan, type Plan } from '@/lib/planning/plan';
import type { PlanDraft } from '@/lib/planning/planDraft';
import { createComparisonEstimator, sortByTieOrder } from '@/lib/ranking';
import { selectOpenReviews, selectScope } from '@/stores/selectors/scopes';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import type { DayKind, Scope } from '@/types/scope';

function useDayScope(day: DayKind): Scope {
  const scope = useAppSelector((state) => selectScope(state, day));
  if (!scope) throw new Error(`The store has no scope for day "${day}"`);
  return scope;
}

export function usePlan(day: DayKind, date: string, draft: PlanDraft): Plan {
  const scope = useDayScope(day);
  const todayScope = useDayScope('today');
  const openTasks = useAppSelector(selectOpenTasks);
  const lists = useAppSelector((state) => state.lists);
  const dayMemberships = useAppSelector((state) => state.dayMemberships);
  const comparisons = useAppSelector((state) => state.comparisons);
  const openReviews = useAppSelector(selectOpenReviews);
  const listGroups = useListGroups();

  const tasks = useMemo(() => sortByTieOrder(openTasks), [openTasks]);
  const estimateCount = useMemo(
    () => createComparisonEstimator({ comparisons, openReviews, scopeId: day }),
    [comparisons, openReviews, day],
  );

  return useMemo(
    () =>
      buildPlan({
        day,
        date,
        scope,
        todayScope,
        draft,
        tasks,
        lists,
        listGroups,
        dayMemberships,
        estimateCount,
      }),
    [day, date, scope, todayScope, draft, tasks, lists, listGroups, dayMemberships, estimateCount],
  );
}
