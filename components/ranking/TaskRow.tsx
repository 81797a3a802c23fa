import { memo } from 'react';
import { View } from 'tamagui';

import { openTask } from '@/components/app/openSheet';
import { TaskChips } from '@/components/tasks/TaskChips';
import { Card } from '@/components/ui/Card';
import { CompleteCircle } from '@/components/ui/CompleteCircle';
import { RankBadge } from '@/components/ui/RankBadge';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useScopeDate } from '@/hooks/useScopeDate';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import { TaskMenuButton } from './TaskMenuButton';
import { useOpenTaskMenu } from './taskMenuContext';
import { useQuickActions } from './useQuickActions';

interface TaskRowProps {
  task: Task;
  rank?: number;
  scopeKind: Scope['kind'];
}

export const TaskRow = memo(function TaskRow({ task, rank, scopeKind }: TaskRowProps) {
  const openTaskMenu = useOpenTaskMenu();
  const scopeDate = useScopeDate(scopeKind);
  const { isWritable, completeAction, removeAction, accessibilityActions } = useQuickActions(task, scopeKind);
  const title = getDisplayTitle(task);

  return (
    <View testID="task-row" paddingBottom="$sm">
      <SwipeableRow leadingAction={isWritable ? completeAction : undefined} trailingAction={removeAction}>
        <Card flexDirection="row" alignItems="center" paddingLeft="$xs">
          {/* The key resets the check mark when the list reuses this row for another task. */}
          <CompleteCircle
            key={task.id}
            label={`Complete ${title}`}
            isDisabled={!isWritable}
            onComplete={completeAction.onPress}
          />
          <Touchable
            flex={1}
            gap={5}
            paddingVertical="$md"
            paddingLeft={2}
            paddingRight={rank === undefined ? 2 : '$sm'}
            accessibilityActions={accessibilityActions}
            onPress={() => openTask(task.id)}
            onLongPress={() => openTaskMenu(task.id, 'actions')}
          >
            <Text testID="task-row-title" variant="row" numberOfLines={2}>
              {title}
            </Text>
            <TaskChips task={task} impliedDate={scopeDate} />
          </Touchable>
          {rank !== undefined && <RankBadge rank={rank} />}
          <TaskMenuButton task={task} />
        </Card>
      </SwipeableRow>
    </View>
  );
});
