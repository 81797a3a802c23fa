import { View, XStack } from 'tamagui';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { getDisplayTitle } from '@/lib/tasks/title';
import { formatCount } from '@/lib/text/plural';
import { selectRanking } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';

export const STATUS_HEIGHT = 44;

const FRAME = {
  minHeight: STATUS_HEIGHT,
  alignItems: 'center',
  gap: 10,
  paddingHorizontal: 10,
  paddingVertical: '$sm',
  borderRadius: '$input',
} as const;

/** Shows the workspace's #1, the comparisons left to find it, or why it has no tasks. */
export function WorkspaceStatus({ workspace }: { workspace: Scope }) {
  const ranking = useFocusedSelector((state) => selectRanking(state, workspace.id));
  const lists = useAppSelector((state) => state.lists);
  const isNarrow = useIsNarrowLayout();
  const { rankedTasks, otherTasks, remainingComparisonCount } = ranking;

  if (rankedTasks.length > 0) {
    return (
      <XStack {...FRAME} backgroundColor="$chipBackground">
        <RankBadge rank={1} variant="solid" />
        <Text variant="row" flex={1} numberOfLines={2}>
          {getDisplayTitle(rankedTasks[0])}
        </Text>
      </XStack>
    );
  }

  if (otherTasks.length > 0) {
    return (
      <XStack {...FRAME} borderWidth={1} borderStyle="dashed" borderColor="$accentColor">
        <RankBadge rank={null} />
        <Text variant="row" flex={1} color="$accentColor">
          {`${formatCount(remainingComparisonCount, 'comparison')} left`}
        </Text>
        {!isNarrow && (
          <View aria-hidden width="22%">
            <ProgressBar
              label="Finding your #1"
              progress={1 - remainingComparisonCount / (otherTasks.length - 1)}
            />
          </View>
        )}
      </XStack>
    );
  }

  const hasLists = getSelectedLists(workspace, lists).length > 0;
  return (
    <XStack {...FRAME} paddingLeft={14} backgroundColor="$chipBackground">
      <Icon
        name={hasLists ? 'checkCircle' : 'warning'}
        size={18}
        color={hasLists ? '$successColor' : '$warningColor'}
      />
      <Text flex={1} color="$secondaryColor">
        {hasLists ? 'Nothing to do right now' : 'Its lists aren’t on this device'}
      </Text>
    </XStack>
  );
}
