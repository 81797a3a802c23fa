import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import { DiscardGuard } from '@/components/app/DiscardGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useDateFormat } from '@/hooks/useDateFormat';
import {
  EMPTY_PLAN_DRAFT,
  getMembershipChanges,
  hasPlanChanges,
  type PlanDraft,
  toggleList,
  toggleOverdue,
  toggleTasks,
} from '@/lib/planning/planDraft';
import { getPlanLabels } from '@/lib/planning/planLabels';
import { buildPlanRows } from '@/lib/planning/planRows';
import { getDayDate } from '@/lib/scopes/days';
import { savePlan } from '@/stores/actions/days';
import type { DayKind } from '@/types/scope';

import { PlanIntro } from './PlanIntro';
import { PlanRowView } from './PlanRowView';
import { PlanTotal } from './PlanTotal';
import { usePlan } from './usePlan';

export function PlanForm({ day }: { day: DayKind }) {
  const store = useAppStore();
  const now = useAppSelector((state) => state.now);
  const [date] = useState(() => getDayDate(day, now));
  const [draft, setDraft] = useState(EMPTY_PLAN_DRAFT);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const plan = usePlan(day, date, draft);
  const rows = useMemo(() => buildPlanRows(plan, expandedKeys), [plan, expandedKeys]);
  const labels = getPlanLabels(day, date, now, useDateFormat());
  const hasChanges = hasPlanChanges(draft);

  function changeDraft(nextDraft: PlanDraft) {
    playSelectionHaptic();
    setDraft(nextDraft);
  }

  function saveDraft() {
    const { listIds, includesOverdue } = plan;
    if (hasChanges) savePlan(store, { day, date, listIds, includesOverdue, ...getMembershipChanges(draft) });
    setIsSaved(true);
  }

  return (
    <Sheet
      title={`Plan ${labels.dayName}`}
      leftAction={{ label: 'Cancel', onPress: router.back }}
      rightAction={{ label: 'Save', onPress: saveDraft, isDisabled: isSaved }}
      footer={rows.length > 0 && <PlanTotal plan={plan} />}
      isScrollable={false}
    >
      {rows.length === 0 ? (
        <EmptyState
          icon="list"
          title="No lists yet"
          text="Create a list in the Reminders app, and it shows up here."
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          contentContainerStyle={LIST_CONTENT_STYLE}
          ListHeaderComponent={
            <PlanIntro
              plan={plan}
              date={date}
              dayName={labels.dayName}
              onToggleOverdue={day === 'today' ? () => setDraft(toggleOverdue) : undefined}
            />
          }
          renderItem={({ item }) => (
            <PlanRowView
              row={item}
              labels={labels}
              onToggleList={(listId) => changeDraft(toggleList(draft, listId))}
              onToggleTasks={(planTasks) => changeDraft(toggleTasks(draft, planTasks))}
              onToggleExpanded={(rowKey) => setExpandedKeys((keys) => xor(keys, [rowKey]))}
            />
          )}
        />
      )}
      <DiscardGuard
        hasChanges={hasChanges}
        isFinished={isSaved}
        title="Discard your changes?"
        message={`${labels.dayName} stays as it was.`}
      />
    </Sheet>
  );
}
