import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { View } from 'tamagui';

import { TaskChips } from '@/components/tasks/TaskChips';
import { Appear } from '@/components/ui/Appear';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FADE_DURATION_MS } from '@/constants/design/motion';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Task } from '@/types/task';

import { TaskMenuButton } from './TaskMenuButton';
import { useLayoutMetrics } from './useLayoutMetrics';

const HIGHLIGHT_STYLE = {
  pointerEvents: 'none',
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: FADE_DURATION_MS,
  animationTimingFunction: 'ease-in',
  animationFillMode: 'forwards',
} as const;

interface ChoiceProps {
  task: Task;
  badge?: string;
  impliedDate: string | null;
  isDense: boolean;
  /** The task that just won in this position. It is highlighted and fades out over `task`. */
  previousWinner?: Task;
  onPress: () => void;
}

export function Choice({ task, badge, impliedDate, isDense, previousWinner, onPress }: ChoiceProps) {
  const { choiceHeight, denseChoiceHeight } = useLayoutMetrics();
  const titleProps = { variant: isDense ? 'row' : 'choice', numberOfLines: 2 } as const;

  return (
    <Card
      testID="choice-card"
      variant="accent"
      flexDirection="row"
      height={isDense ? denseChoiceHeight : choiceHeight}
    >
      <Touchable
        testID="choice"
        flex={1}
        paddingLeft={14}
        accessibilityHint="Picks this task as more important"
        onPress={onPress}
      >
        {badge && (
          <View
            position="absolute"
            top={-7}
            left={14}
            paddingHorizontal={7}
            borderRadius="$full"
            backgroundColor="$buttonBackground"
          >
            <Text variant="chip" color="$onAccentColor" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
              {badge}
            </Text>
          </View>
        )}
        <Appear key={task.id} style={{ gap: isDense ? 3 : 6 }}>
          <Text testID="choice-title" {...titleProps}>
            {getDisplayTitle(task)}
          </Text>
          <TaskChips task={task} surface="accent" impliedDate={impliedDate} isSingleLine />
        </Appear>
      </Touchable>
      <TaskMenuButton task={task} />
      {previousWinner && (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, HIGHLIGHT_STYLE]}>
          <View
            flex={1}
            justifyContent="center"
            paddingHorizontal={14}
            borderRadius={13}
            backgroundColor="$buttonBackground"
          >
            <Text {...titleProps} color="$onAccentColor">
              {getDisplayTitle(previousWinner)}
            </Text>
          </View>
        </Animated.View>
      )}
    </Card>
  );
}
