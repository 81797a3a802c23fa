import { type ComponentProps, use } from 'react';
import { View, XStack } from 'tamagui';

import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/design/layout';
import type { WidgetDueLabel, WidgetTask, WidgetTaskRow } from '@/types/widgetContent';

import { HandlersContext, SurfaceContext } from './simulatorContext';
import { Caption } from './WidgetFrame';

export function DueText({
  due,
  variant = 'label',
}: {
  due: WidgetDueLabel | null;
  variant?: 'label' | 'tab';
}) {
  const { overdue, secondary } = use(SurfaceContext);
  if (!due) return null;
  return (
    <Text variant={variant} color={due.isOverdue ? overdue : secondary}>
      {due.clockTime === null
        ? due.text
        : new Date(due.clockTime).toLocaleTimeString([], { timeStyle: 'short' })}
    </Text>
  );
}

export function TaskMetadata({ task }: { task: WidgetTask }) {
  return (
    <XStack alignItems="center" gap={6}>
      {task.listColor !== null && <ColorDot color={task.listColor} />}
      <XStack flex={1}>
        <Caption>{task.listName}</Caption>
      </XStack>
      <DueText due={task.due} />
    </XStack>
  );
}

export function CompleteToggle({ task, size = 30 }: { task: WidgetTaskRow; size?: number }) {
  const { tapButton } = use(HandlersContext);
  return (
    <Touchable
      aria-label={task.button.accessibilityLabel}
      alignItems="center"
      margin={(size - MIN_TOUCH_SIZE) / 2}
      onPress={() => tapButton(task.button)}
    >
      <View
        width={size}
        height={size}
        alignItems="center"
        justifyContent="center"
        borderRadius="$full"
        borderWidth={task.isChecked ? 0 : 2}
        borderColor={use(SurfaceContext).circle}
        backgroundColor={task.isChecked ? '$successActionBackground' : 'transparent'}
      >
        {task.isChecked && <Icon name="check" size={size * 0.6} color="$onAccentColor" />}
      </View>
    </Touchable>
  );
}

export function TaskLink({ task, ...textProps }: { task: WidgetTaskRow } & ComponentProps<typeof Text>) {
  const { openUrl } = use(HandlersContext);
  const { primary, secondary } = use(SurfaceContext);
  return (
    <Touchable
      role="link"
      aria-label={task.accessibilityLabel}
      flex={1}
      minHeight={0}
      onPress={() => openUrl(task.url)}
    >
      <Text
        variant="heading"
        numberOfLines={2}
        color={task.isChecked ? secondary : primary}
        textDecorationLine={task.isChecked ? 'line-through' : 'none'}
        {...textProps}
      >
        {task.title}
      </Text>
    </Touchable>
  );
}
