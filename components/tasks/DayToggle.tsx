import { Pill } from '@/components/ui/Pill';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { DAY_NAMES } from '@/lib/scopes/days';
import { addTasksToDay, removeTasksFromDay } from '@/stores/actions/days';
import { selectIsTaskInDay } from '@/stores/selectors/scopes';
import type { DayKind } from '@/types/scope';

import { DAY_ICONS } from './dayIcons';

export function DayToggle({ day, taskId }: { day: DayKind; taskId: string }) {
  const store = useAppStore();
  const isInDay = useAppSelector((state) => selectIsTaskInDay(state, day, taskId));
  const dayName = DAY_NAMES[day];

  return isInDay ? (
    <Pill
      isActive
      flexGrow={1}
      icon="check"
      label={`In ${dayName}`}
      accessibilityHint={`Removes it from ${dayName}`}
      onPress={() => removeTasksFromDay(store, day, [taskId])}
    />
  ) : (
    <Pill
      flexGrow={1}
      icon={DAY_ICONS[day]}
      label={`Add to ${dayName}`}
      onPress={() => addTasksToDay(store, day, [taskId])}
    />
  );
}
