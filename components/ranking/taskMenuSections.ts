import { openReassess, openReschedule, openTask } from '@/components/app/openSheet';
import { DAY_ICONS } from '@/components/tasks/dayIcons';
import type { MenuItem, MenuSection } from '@/components/ui/Menu';
import { DAY_KINDS, DAY_NAMES } from '@/lib/scopes/days';
import { makeTopTask } from '@/stores/actions/comparisons';
import { addTasksToDay, removeTasksFromDay } from '@/stores/actions/days';
import { completeTasks } from '@/stores/actions/tasks';
import type { AppStore } from '@/stores/appStore';
import { selectRanking } from '@/stores/selectors/ranking';
import { selectIsTaskInDay, selectScopeTasks } from '@/stores/selectors/scopes';
import { selectIsTaskWritable } from '@/stores/selectors/tasks';
import type { DayKind, Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import type { OpenTaskMenu } from './taskMenuContext';

interface TaskMenuInput {
  store: AppStore;
  scope: Scope;
  task: Task;
  openTaskMenu: OpenTaskMenu;
}

/** A task in Today's Overdue section can be added to the ranking or removed from the day. */
function buildDayItems(store: AppStore, day: DayKind, task: Task): MenuItem[] {
  const state = store.getState();
  const addItem: MenuItem = {
    label: `Add to ${DAY_NAMES[day]}`,
    icon: DAY_ICONS[day],
    onPress: () => addTasksToDay(store, day, [task.id]),
  };
  const removeItem: MenuItem = {
    label: `Remove from ${DAY_NAMES[day]}`,
    icon: 'minusCircle',
    onPress: () => removeTasksFromDay(store, day, [task.id]),
  };
  if (selectScopeTasks(state, day).overdueTasks.includes(task)) return [addItem, removeItem];
  return [selectIsTaskInDay(state, day, task.id) ? removeItem : addItem];
}

export function buildTaskMenuSections({ store, scope, task, openTaskMenu }: TaskMenuInput): MenuSection[] {
  const isDisabled = !selectIsTaskWritable(store.getState(), task);
  const { rankedTasks, otherTasks } = selectRanking(store.getState(), scope.id);
  const canBecomeTopTask = rankedTasks.indexOf(task) > 0 || otherTasks.includes(task);

  return [
    {
      items: [
        { label: 'Details', icon: 'info', onPress: () => openTask(task.id) },
        {
          label: 'Complete',
          icon: 'checkCircle',
          isDisabled,
          onPress: () => completeTasks(store, [task.id]),
        },
        { label: 'Reschedule', icon: 'calendar', isDisabled, onPress: () => openReschedule([task.id]) },
        { label: 'Move to list', icon: 'folder', isDisabled, onPress: () => openTaskMenu(task.id, 'lists') },
      ],
    },
    {
      items: [
        {
          label: 'Make this #1',
          icon: 'makeFirst',
          isDisabled: !canBecomeTopTask,
          onPress: () => makeTopTask(store, scope.id, task.id),
        },
        {
          label: 'Reassess',
          icon: 'compare',
          onPress: () => openReassess({ scopeId: scope.id, taskId: task.id }),
        },
      ],
    },
    { items: DAY_KINDS.flatMap((day) => buildDayItems(store, day, task)) },
    {
      items: [
        {
          label: 'Delete',
          icon: 'trash',
          isDisabled,
          isDestructive: true,
          onPress: () => openTaskMenu(task.id, 'delete'),
        },
      ],
    },
  ];
}
