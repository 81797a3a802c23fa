import { use } from 'react';
import { View, YStack } from 'tamagui';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WidgetPair } from '@/types/widgetContent';

import { HandlersContext } from './simulatorContext';
import { DueText, TaskMetadata } from './TaskViews';
import { WidgetHeader } from './WidgetFrame';

const LAYOUTS = {
  compact: { direction: 'column', titleVariant: 'chip', padding: '$sm' },
  horizontal: { direction: 'row', titleVariant: 'row', padding: '$md' },
  vertical: { direction: 'column', titleVariant: 'choice', padding: '$lg' },
} as const;

export function PairView({ pair, layout }: { pair: WidgetPair; layout: keyof typeof LAYOUTS }) {
  const { tapButton } = use(HandlersContext);
  const { direction, titleVariant, padding } = LAYOUTS[layout];
  const isCompact = layout === 'compact';
  return (
    <YStack flexGrow={1} gap={6}>
      <WidgetHeader heading={isCompact ? pair.shortHeading : pair.heading} detail={pair.remainingLabel} />
      <View flexGrow={1} flexDirection={direction} gap={isCompact ? '$xs' : '$sm'}>
        {pair.choices.map((choice) => (
          <Touchable
            key={choice.id}
            aria-label={choice.button.accessibilityLabel}
            flex={1}
            flexBasis={0}
            gap={isCompact ? 0 : '$xs'}
            paddingHorizontal={padding}
            borderRadius="$input"
            backgroundColor="$accentBackground"
            onPress={() => tapButton(choice.button)}
          >
            <Text variant={titleVariant} numberOfLines={2}>
              {choice.title}
            </Text>
            {isCompact ? <DueText due={choice.due} variant="tab" /> : <TaskMetadata task={choice} />}
          </Touchable>
        ))}
      </View>
    </YStack>
  );
}
