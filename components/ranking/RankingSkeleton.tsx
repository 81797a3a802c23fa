import { YStack } from 'tamagui';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

import { useLayoutMetrics } from './useLayoutMetrics';

export function RankingSkeleton() {
  const { topSlotHeight, choiceHeight } = useLayoutMetrics();
  return (
    <YStack accessible role="progressbar" aria-label="Loading reminders" gap="$md">
      <Skeleton height={topSlotHeight} radius="sheet" />
      <Card gap="$sm" padding={14} borderRadius="$sheet">
        <Skeleton height={22} width="58%" />
        <Skeleton height={16} width="36%" />
        <Skeleton height={choiceHeight} radius="card" />
        <Skeleton height={choiceHeight} radius="card" />
      </Card>
    </YStack>
  );
}
