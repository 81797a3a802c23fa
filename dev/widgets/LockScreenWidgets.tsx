import { use } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { View, XStack, YStack } from 'tamagui';

import { Icon } from '@/components/ui/Icon';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTES } from '@/constants/design/colors';
import type { ActivityContent, ScopeContent, WidgetPair } from '@/types/widgetContent';

import { HandlersContext, SurfaceContext, SURFACES } from './simulatorContext';
import { CompleteToggle, DueText, TaskLink } from './TaskViews';
import { Caption } from './WidgetFrame';

const ACCESSORY_SIZE = 72;
const RING = { cx: ACCESSORY_SIZE / 2, cy: ACCESSORY_SIZE / 2, r: 33, strokeWidth: 5, fill: 'none' };
const ACCESSORY_FRAME = {
  height: ACCESSORY_SIZE,
  justifyContent: 'center',
  backgroundColor: '$onAccentChipBackground',
} as const;

function Gauge({ gauge }: { gauge: WidgetPair['gauge'] }) {
  const circumference = 2 * Math.PI * RING.r;
  return (
    <>
      <View position="absolute" rotate="-90deg">
        <Svg width={ACCESSORY_SIZE} height={ACCESSORY_SIZE}>
          <Circle {...RING} stroke={PALETTES.dark.onAccentTrackColor} />
          <Circle
            {...RING}
            stroke={PALETTES.dark.onAccentColor}
            strokeDasharray={[gauge.progress * circumference, circumference]}
          />
        </Svg>
      </View>
      <Text variant="topTask" color="$onAccentColor">
        {gauge.valueLabel}
      </Text>
      <Text variant="tab" color="$onAccentColor" textTransform="uppercase">
        {gauge.unitLabel}
      </Text>
    </>
  );
}

function RectangularWidget({ content: { message, topTask, pair } }: { content: ScopeContent }) {
  const { tapButton } = use(HandlersContext);
  return (
    <YStack {...ACCESSORY_FRAME} width={180} paddingHorizontal={10} paddingVertical={6} borderRadius="$card">
      {message && <Caption>{message.title}</Caption>}
      {topTask && (
        <XStack flex={1} alignItems="center" gap="$sm">
          <CompleteToggle task={topTask} size={24} />
          <YStack flex={1} alignSelf="stretch">
            <TaskLink task={topTask} variant="label" />
            <DueText due={topTask.due} />
          </YStack>
        </XStack>
      )}
      {!topTask &&
        pair?.choices.map(({ id, title, due, button }) => (
          <Touchable
            key={id}
            aria-label={button.accessibilityLabel}
            flexDirection="row"
            alignItems="center"
            minHeight={30}
            gap="$xs"
            onPress={() => tapButton(button)}
          >
            <Text variant="label" color="$onAccentColor" numberOfLines={1} flex={1}>
              {title}
            </Text>
            <DueText due={due} />
          </Touchable>
        ))}
    </YStack>
  );
}

export function AccessoryWidgets({ content }: { content: ScopeContent }) {
  const { message, topTask, pair } = content;
  return (
    <SurfaceContext value={SURFACES.dark}>
      <Text variant="sheetTitle" color="$onAccentColor" textAlign="center" numberOfLines={1}>
        {content.inlineText}
      </Text>
      <XStack justifyContent="center" gap="$lg" marginBottom="$xxl">
        <RectangularWidget content={content} />
        <YStack {...ACCESSORY_FRAME} width={ACCESSORY_SIZE} alignItems="center" borderRadius="$full">
          {message && (
            <Icon
              name={message.tone === 'success' ? 'checkCircle' : 'info'}
              size={28}
              color="$onAccentColor"
            />
          )}
          {topTask ? <CompleteToggle task={topTask} size={36} /> : pair && <Gauge gauge={pair.gauge} />}
        </YStack>
      </XStack>
    </SurfaceContext>
  );
}

export function DynamicIsland({ island }: Pick<ActivityContent, 'island'>) {
  return (
    <SurfaceContext value={SURFACES.dark}>
      <XStack
        width={220}
        height={38}
        alignSelf="center"
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal="$md"
        borderRadius="$full"
        backgroundColor="black"
      >
        {island.badgeLabel === null ? (
          <Icon name="compare" size={18} color="$onAccentColor" />
        ) : (
          <RankBadge rank={Number(island.badgeLabel)} variant="solid" />
        )}
        <DueText due={island.trailingLabel} />
      </XStack>
    </SurfaceContext>
  );
}
