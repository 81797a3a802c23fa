import { XStack } from 'tamagui';

import { Card } from '@/components/ui/Card';
import { GradientCard } from '@/components/ui/GradientCard';
import { Heading } from '@/components/ui/Heading';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import type { ExplanationRow, Ranking } from '@/lib/ranking';
import { getDisplayTitle } from '@/lib/tasks/title';
import { formatCount } from '@/lib/text/plural';
import type { Task } from '@/types/task';

import { formatExplanationSummary } from './explanationText';

interface ExplanationHeaderProps {
  task: Task;
  ranking: Ranking;
  rows: ExplanationRow[];
}

export function ExplanationHeader({ task, ranking, rows }: ExplanationHeaderProps) {
  const { rankedTasks, otherTasks, remainingComparisonCount } = ranking;
  const isConfirmed = rankedTasks.length > 0;
  const titleRow = (
    <XStack alignItems="center" gap={10} marginBottom={10}>
      <RankBadge rank={isConfirmed ? 1 : null} variant={isConfirmed ? 'onGradient' : 'tinted'} />
      <Heading flex={1} color={isConfirmed ? '$onAccentColor' : '$color'} numberOfLines={3}>
        {getDisplayTitle(task)}
      </Heading>
    </XStack>
  );

  return isConfirmed ? (
    <GradientCard>
      {titleRow}
      <Text color="$onAccentSecondaryColor">
        {formatExplanationSummary(rows, rankedTasks.length + otherTasks.length - 1)}
      </Text>
    </GradientCard>
  ) : (
    <Card variant="dashed" padding={15} borderRadius="$sheet">
      {titleRow}
      <Text color="$secondaryColor">
        No longer confirmed as #1. It takes {formatCount(remainingComparisonCount, 'comparison')} to settle
        what comes first.
      </Text>
    </Card>
  );
}
