import compact from 'lodash/compact';

import type { SwipeAction } from '@/components/ui/SwipeableRow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { removeTasksFromDay } from '@/stores/actions/days';
import { completeTasks } from '@/stores/actions/tasks';
import { selectIsTaskWritable } from '@/stores/selectors/tasks';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

/** Returns the actions that a task offers by swipe and in VoiceOver's Actions rotor. */
export function useQuickActions(task: Task, scopeKind: Scope['kind']) {
  const store = useAppStore();
  const isWritable = useAppSelector((state) => selectIsTaskWritable(state, task));

  const completeAction: SwipeAction = {
    label: 'Complete',
    icon: 'checkCircle',
    tone: 'success',
    onPress: () => completeTasks(store, [task.id]),
  };
  const removeAction: SwipeAction | undefined =
    scopeKind === 'workspace'
      ? undefined
      : {
          label: 'Remove',
          icon: 'minusCircle',
          tone: 'warning',
          onPress: () => removeTasksFromDay(store, scopeKind, [task.id]),
        };

  return {
    isWritable,
    completeAction,
    removeAction,
    accessibilityActions: compact([isWritable && completeAction, removeAction]),
  };
}
