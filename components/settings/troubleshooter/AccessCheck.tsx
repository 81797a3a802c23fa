import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { StatusCard } from '@/components/ui/StatusCard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/text/plural';
import { selectOpenTasks } from '@/stores/selectors/tasks';

/** Refreshes on focus. A refresh that finds the permission revoked replaces the app with the blocked screen. */
export function AccessCheck() {
  const { reminders } = useServices();
  const hasRefreshFailed = useAppSelector((state) => state.hasRefreshFailed);
  const hasFetchedTasks = useAppSelector((state) => state.hasFetchedTasks);
  const taskCount = useAppSelector((state) => selectOpenTasks(state).length);
  const refreshTasks = useCallback(() => void reminders.refreshTasks(), [reminders]);
  useFocusEffect(refreshTasks);

  if (hasRefreshFailed) {
    return (
      <StatusCard
        icon="warning"
        tone="warning"
        title="Reminders isn’t responding"
        text="Access is on, but your lists couldn’t be read."
        action={{ label: 'Retry', onPress: refreshTasks }}
      />
    );
  }

  return (
    <StatusCard
      icon="check"
      tone="success"
      title="Reminders access is on"
      text={
        hasFetchedTasks ? `Foremost sees ${formatCount(taskCount, 'open reminder')}.` : 'Reading your lists…'
      }
    />
  );
}
