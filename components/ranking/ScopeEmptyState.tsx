import { useWindowDimensions } from 'react-native';
import { View } from 'tamagui';
import { useShallow } from 'zustand/react/shallow';

import { openNewReminder, openScopeEditor } from '@/components/app/openSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectScopeTasks } from '@/stores/selectors/scopes';
import type { Scope } from '@/types/scope';

import { selectEmptyStateContent } from './emptyStateContent';
import { RankingSkeleton } from './RankingSkeleton';

/** The share of the window's height that centers the content between the header and the tab bar. */
const BODY_HEIGHT_RATIO = 0.62;

/** Shown in place of the top task while the scope has no candidate. */
export function ScopeEmptyState({ scope }: { scope: Scope }) {
  const windowHeight = useWindowDimensions().height;
  const hasFetchedTasks = useAppSelector((state) => state.hasFetchedTasks);
  const hasRefreshFailed = useAppSelector((state) => state.hasRefreshFailed);
  const hasDeferredTasks = useFocusedSelector(
    (state) => selectScopeTasks(state, scope.id).deferralEnds.length > 0,
  );
  const content = useFocusedSelector(useShallow((state) => selectEmptyStateContent(state, scope)));

  if (!hasFetchedTasks && !hasRefreshFailed) return <RankingSkeleton />;
  if (!hasFetchedTasks || hasDeferredTasks) return <EmptyState {...content} />;

  const isTodayFinished = scope.kind === 'today' && content.tone === 'success';
  const scopeToPlan = isTodayFinished ? ({ id: 'tomorrow', kind: 'tomorrow' } as const) : scope;
  return (
    <View minHeight={windowHeight * BODY_HEIGHT_RATIO}>
      <EmptyState
        {...content}
        action={{ label: 'New Reminder', icon: 'plus', onPress: () => openNewReminder(scope.id) }}
        secondaryAction={{
          label: scope.kind === 'workspace' ? 'Choose lists' : `Plan ${scopeToPlan.kind}`,
          onPress: () => openScopeEditor(scopeToPlan),
        }}
      />
    </View>
  );
}
