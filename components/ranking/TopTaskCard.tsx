import { View, XStack } from 'tamagui';

import { openReschedule, openTask, openWhyOnTop } from '@/components/app/openSheet';
import { DueChip } from '@/components/tasks/DueChip';
import { ListChip } from '@/components/tasks/ListChip';
import { Chip } from '@/components/ui/Chip';
import { CompleteCircle } from '@/components/ui/CompleteCircle';
import { GradientCard } from '@/components/ui/GradientCard';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { useAppSelector } from '@/hooks/useAppSelector';
import { isOverdue } from '@/lib/dates/dueDate';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import { TaskMenuButton } from './TaskMenuButton';
import { useOpenTaskMenu } from './taskMenuContext';
import { UrgencyBars } from './UrgencyBars';
import { useLayoutMetrics } from './useLayoutMetrics';
import { useQuickActions } from './useQuickActions';

interface TopTaskCardProps {
  scope: Scope;
  task: Task;
  beatenCount: number;
}

function formatBeatenCount(beatenCount: number): string {
  if (beatenCount === 0) return 'Only task';
  if (beatenCount === 1) return 'Beat 1';
  if (beatenCount === 2) return 'Beat both';
  return `Beat all ${beatenCount}`;
}

export function TopTaskCard({ scope, task, beatenCount }: TopTaskCardProps) {
  const { topSlotHeight, isCompact } = useLayoutMetrics();
  const openTaskMenu = useOpenTaskMenu();
  const { isWritable, completeAction, accessibilityActions } = useQuickActions(task, scope.kind);
  const hasOverdueStripe = useAppSelector(({ now }) => isOverdue(task, now));
  const title = getDisplayTitle(task);

  return (
    <GradientCard
      testID="top-task"
      hasOverdueStripe={hasOverdueStripe}
      minHeight={topSlotHeight}
      justifyContent="space-between"
      paddingVertical="$sm"
    >
      <XStack alignItems="center" marginRight={-14}>
        <RankBadge rank={1} variant="onGradient" />
        <Heading
          variant="section"
          flex={1}
          marginLeft="$sm"
          fontSize={12}
          color="$onAccentSecondaryColor"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          Do this first
        </Heading>
        {isCompact && <UrgencyBars due={task} />}
        <Touchable
          aria-label="Why it’s on top"
          flexDirection="row"
          alignItems="center"
          justifyContent="flex-end"
          gap="$sm"
          onPress={() => openWhyOnTop(scope.id)}
        >
          {!isCompact && (
            <Text variant="caption" color="$onAccentSecondaryColor">
              {formatBeatenCount(beatenCount)}
            </Text>
          )}
          <Icon name="info" size={22} color="$onAccentColor" />
        </Touchable>
        <TaskMenuButton task={task} color="$onAccentColor" />
      </XStack>

      <XStack alignItems="center" gap={6} marginLeft={-6}>
        <CompleteCircle
          variant="onGradient"
          label={`Complete ${title}`}
          isDisabled={!isWritable}
          onComplete={completeAction.onPress}
        />
        <Touchable
          flex={1}
          accessibilityActions={accessibilityActions}
          onPress={() => openTask(task.id)}
          onLongPress={() => openTaskMenu(task.id, 'actions')}
        >
          <Text testID="top-task-title" variant="topTask" color="$onAccentColor" numberOfLines={2}>
            {title}
          </Text>
        </Touchable>
      </XStack>

      <XStack alignItems="center" gap="$sm">
        <Touchable
          flexShrink={1}
          accessibilityHint="Moves the task to another list"
          onPress={() => (isWritable ? openTaskMenu(task.id, 'lists') : openTask(task.id))}
        >
          <ListChip listId={task.listId} surface="gradient" />
        </Touchable>
        <Touchable
          maxWidth="58%"
          accessibilityHint="Reschedules the task"
          onPress={() => (isWritable ? openReschedule([task.id]) : openTask(task.id))}
        >
          {task.dueAt === null ? (
            <Chip label="No date" icon="calendar" surface="gradient" />
          ) : (
            <DueChip due={{ dueAt: task.dueAt, hasTime: task.hasTime }} surface="gradient" />
          )}
        </Touchable>
        {!isCompact && (
          <View marginLeft="auto">
            <UrgencyBars due={task} />
          </View>
        )}
      </XStack>
    </GradientCard>
  );
}
