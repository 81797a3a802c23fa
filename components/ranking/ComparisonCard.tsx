import { AccessibilityInfo } from 'react-native';
import { XStack, YStack } from 'tamagui';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { playSelectionHaptic, playSuccessHaptic } from '@/components/ui/haptics';
import { Heading } from '@/components/ui/Heading';
import { SHRINK_TO_FIT_PROPS, Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useScopeDate } from '@/hooks/useScopeDate';
import type { Ranking } from '@/lib/ranking';
import { getDisplayTitle } from '@/lib/tasks/title';
import { formatCount } from '@/lib/text/plural';
import { answerComparison } from '@/stores/actions/comparisons';
import { setChoiceCount } from '@/stores/actions/scopes';
import { selectRanking } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import { Choice } from './Choice';
import type { RecentAnswerStore } from './recentAnswerStore';
import { useLayoutMetrics } from './useLayoutMetrics';

const MIN_UNDEFEATED_COUNT_FOR_FOUR_CHOICES = 10;

interface ComparisonCardProps {
  scope: Scope;
  ranking: Ranking;
  answerStore: RecentAnswerStore;
}

function formatRemainingCount({ remainingComparisonCount, rankedTasks }: Ranking): string {
  const text = `${formatCount(remainingComparisonCount, 'comparison')} left`;
  return rankedTasks.length === 0 ? text : `${text} to find #${rankedTasks.length + 1}`;
}

function getChoiceBadge({ leadingTaskId }: Ranking, task: Task): string | undefined {
  if (leadingTaskId === null) return undefined;
  return task.id === leadingTaskId ? 'Leading' : 'New';
}

function playAnswerFeedback(previousRanking: Ranking, ranking: Ranking): void {
  if (previousRanking.rankedTasks.length === 0 && ranking.rankedTasks.length > 0) {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`Your number 1 is ${getDisplayTitle(ranking.rankedTasks[0])}`);
  } else {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      ranking.nextChoices.map(getDisplayTitle).join(', or ') || 'All ranked',
    );
  }
}

export function ComparisonCard({ scope, ranking, answerStore }: ComparisonCardProps) {
  const store = useAppStore();
  const { recentAnswer } = useStore(answerStore);
  const { isCompact, isShort, questionHeight } = useLayoutMetrics();
  const scopeDate = useScopeDate(scope.kind);
  const choices = ranking.nextChoices;
  const isFourChoiceMode = scope.choiceCount === 4;

  function submitAnswer(choiceIndex: number | null) {
    // The choices are in tie order, so the first wins a tie.
    const winner = choices[choiceIndex ?? 0];
    const loserIds = choices.filter((task) => task !== winner).map((task) => task.id);
    answerComparison(store, {
      scopeId: scope.id,
      winnerId: winner.id,
      loserIds,
      isTie: choiceIndex === null,
    });
    answerStore.setState({ recentAnswer: { choiceIndex, winner } });
    playAnswerFeedback(ranking, selectRanking(store.getState(), scope.id));
  }

  const tieButton = <Button variant="plain" label="Can’t decide" onPress={() => submitAnswer(null)} />;
  const canChangeChoiceCount =
    isFourChoiceMode || ranking.undefeatedCount >= MIN_UNDEFEATED_COUNT_FOR_FOUR_CHOICES;

  return (
    <Card
      testID="comparison-card"
      padding={14}
      paddingBottom={isCompact || canChangeChoiceCount ? 2 : 14}
      borderRadius="$sheet"
    >
      <XStack minHeight={questionHeight} alignItems="center" gap="$sm" marginBottom={10}>
        <YStack flex={1} gap={2}>
          <Heading {...SHRINK_TO_FIT_PROPS}>
            {choices.length > 2 ? 'Which matters most?' : 'Which matters more?'}
          </Heading>
          <Text variant="caption" {...SHRINK_TO_FIT_PROPS}>
            {formatRemainingCount(ranking)}
          </Text>
        </YStack>
        {!isCompact && tieButton}
      </XStack>
      <YStack gap="$sm">
        {choices.map((task, index) => (
          <Choice
            key={index}
            task={task}
            badge={getChoiceBadge(ranking, task)}
            impliedDate={scopeDate}
            isDense={isShort || isFourChoiceMode}
            previousWinner={recentAnswer?.choiceIndex === index ? recentAnswer.winner : undefined}
            onPress={() => submitAnswer(index)}
          />
        ))}
      </YStack>
      {isCompact && tieButton}
      {canChangeChoiceCount && (
        <Button
          variant="plain"
          label={isFourChoiceMode ? 'Compare two at a time' : 'Faster: compare four at a time'}
          onPress={() => setChoiceCount(store, scope.id, isFourChoiceMode ? 2 : 4)}
        />
      )}
    </Card>
  );
}
