import { View, YStack } from 'tamagui';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/components/ui/tones';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatComparisonDate } from '@/lib/dates/labels';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Task } from '@/types/task';

interface ComparisonRowProps {
  isWin: boolean;
  opponent: Task;
  createdAt: number;
  /** Shown after the date. */
  remarks?: string[];
  onDelete: () => void;
}

export function ComparisonRow({ isWin, opponent, createdAt, remarks = [], onDelete }: ComparisonRowProps) {
  const now = useAppSelector((state) => state.now);
  const dateFormat = useDateFormat();
  const opponentTitle = getDisplayTitle(opponent);
  const detail = [formatComparisonDate(createdAt, now, dateFormat), ...remarks].join(' · ');
  const { color, background } = TONE_COLORS[isWin ? 'success' : 'neutral'];
  return (
    <View testID="comparison-row" paddingBottom="$sm">
      <SwipeableRow trailingAction={{ label: 'Delete', icon: 'trash', tone: 'error', onPress: onDelete }}>
        <Card flexDirection="row" alignItems="center" paddingLeft={14}>
          <View
            minWidth={56}
            alignItems="center"
            paddingHorizontal={6}
            paddingVertical={3}
            borderRadius="$chip"
            backgroundColor={background}
          >
            <Text variant="chip" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {isWin ? 'Beat' : 'Lost to'}
            </Text>
          </View>
          <YStack flex={1} paddingLeft="$md" paddingVertical="$md">
            <Text variant="row" numberOfLines={2}>
              {opponentTitle}
            </Text>
            <Text variant="caption">{detail}</Text>
          </YStack>
          <IconButton
            icon="trash"
            iconSize={18}
            label={`Delete comparison with ${opponentTitle}`}
            onPress={onDelete}
          />
        </Card>
      </SwipeableRow>
    </View>
  );
}
