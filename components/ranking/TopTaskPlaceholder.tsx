import { View, XStack, YStack } from 'tamagui';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { cancelReview } from '@/stores/actions/reviews';
import { selectOpenReview } from '@/stores/selectors/scopes';

import { useLayoutMetrics } from './useLayoutMetrics';

interface TopTaskPlaceholderProps {
  scopeId: string;
  candidateCount: number;
  undefeatedCount: number;
}

export function TopTaskPlaceholder({ scopeId, candidateCount, undefeatedCount }: TopTaskPlaceholderProps) {
  const store = useAppStore();
  const isReviewing = useAppSelector((state) => selectOpenReview(state, scopeId) !== undefined);
  const { topSlotHeight } = useLayoutMetrics();

  return (
    <Card
      variant="dashed"
      minHeight={topSlotHeight}
      justifyContent="space-between"
      gap="$xs"
      padding="$lg"
      borderRadius="$sheet"
    >
      {isReviewing ? (
        <View marginHorizontal={-6} marginTop={-6}>
          <Banner
            tone="warning"
            icon="refresh"
            title="Review: fresh comparisons only"
            actions={[{ label: 'Cancel', onPress: () => cancelReview(store, scopeId) }]}
          />
        </View>
      ) : (
        <XStack alignItems="center" gap="$sm">
          <RankBadge rank={null} />
          <Text variant="section" fontSize={12} color="$captionColor" flexShrink={1} numberOfLines={1}>
            Finding your #1
          </Text>
        </XStack>
      )}
      <YStack gap={2}>
        <Heading color="$secondaryColor">No #1 yet</Heading>
        <Text variant="caption">
          {isReviewing
            ? 'Earlier answers are set aside until you have a #1.'
            : `${undefeatedCount} of ${candidateCount} tasks could still come first.`}
        </Text>
      </YStack>
      <ProgressBar
        label="Progress to your #1"
        progress={(candidateCount - undefeatedCount) / (candidateCount - 1)}
      />
    </Card>
  );
}
