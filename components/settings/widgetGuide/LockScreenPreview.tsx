import { Circle, XStack } from 'tamagui';

import { PreviewFrame, PreviewText } from './PreviewFrame';

const WIDGET_HEIGHT = 56;

export function LockScreenPreview() {
  return (
    <PreviewFrame
      label="Widgets under the clock show your top task and the comparisons left"
      wallpaper="lockScreenWallpaper"
    >
      <PreviewText
        fontFamily="$semibold"
        fontSize={56}
        lineHeight={62}
        letterSpacing={-2}
        color="$onAccentColor"
      >
        9:41
      </PreviewText>
      <XStack gap="$md" marginVertical="$xs">
        <XStack
          height={WIDGET_HEIGHT}
          alignItems="center"
          gap="$sm"
          paddingHorizontal="$md"
          borderRadius="$card"
          backgroundColor="$onAccentChipBackground"
        >
          <Circle size={20} borderWidth={1.5} borderColor="$onAccentColor" />
          <PreviewText variant="label" color="$onAccentColor">
            {'The task that\nmatters most'}
          </PreviewText>
        </XStack>
        <Circle
          size={WIDGET_HEIGHT}
          borderWidth={4}
          borderColor="$onAccentColor"
          borderLeftColor="$onAccentTrackColor"
        >
          <PreviewText variant="heading" color="$onAccentColor">
            4
          </PreviewText>
        </Circle>
      </XStack>
    </PreviewFrame>
  );
}
