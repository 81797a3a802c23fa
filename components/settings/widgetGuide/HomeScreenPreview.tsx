import { Circle, View, XStack, YStack } from 'tamagui';

import { GradientCard } from '@/components/ui/GradientCard';
import { RankBadge } from '@/components/ui/RankBadge';

import { PreviewFrame, PreviewText } from './PreviewFrame';

const WIDGET_FRAME = {
  width: 132,
  height: 132,
  flexShrink: 1,
  padding: '$md',
  borderRadius: '$sheet',
} as const;

export function HomeScreenPreview() {
  return (
    <PreviewFrame
      label="One widget shows your top task, and another offers two to choose from"
      wallpaper="homeScreenWallpaper"
    >
      <XStack maxWidth="100%" gap="$lg">
        <GradientCard {...WIDGET_FRAME} justifyContent="space-between">
          <XStack justifyContent="space-between">
            <Circle size={26} borderWidth={2} borderColor="$onAccentColor" />
            <RankBadge rank={1} variant="onGradient" />
          </XStack>
          <PreviewText variant="row" color="$onAccentColor">
            The task that matters most
          </PreviewText>
        </GradientCard>
        <YStack {...WIDGET_FRAME} gap={6} backgroundColor="$cardBackground">
          <PreviewText variant="tab" color="$accentColor" letterSpacing={0.5}>
            PICK ONE
          </PreviewText>
          {['This task', 'Or that one'].map((title) => (
            <View
              key={title}
              flex={1}
              justifyContent="center"
              paddingHorizontal="$sm"
              borderRadius="$input"
              backgroundColor="$accentBackground"
            >
              <PreviewText variant="label">{title}</PreviewText>
            </View>
          ))}
        </YStack>
      </XStack>
    </PreviewFrame>
  );
}
