import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';

/** Shows a loading sheet until the first fetch, before which every task and list would look deleted. */
export function TasksGate({ title, children }: { title: string; children: ReactNode }) {
  const { reminders } = useServices();
  const hasFetchedTasks = useAppSelector((state) => state.hasFetchedTasks);
  const hasRefreshFailed = useAppSelector((state) => state.hasRefreshFailed);
  if (hasFetchedTasks) return children;

  return (
    <Sheet title={title} leftAction={{ label: 'Cancel', onPress: router.back }}>
      {hasRefreshFailed ? (
        <EmptyState
          icon="alert"
          tone="error"
          title="Your reminders didn’t load"
          text="They’re safe in the Reminders app."
          action={{ label: 'Retry', icon: 'refresh', onPress: () => reminders.refreshTasks() }}
        />
      ) : (
        <YStack accessible role="progressbar" aria-label="Loading your reminders" gap="$lg">
          <Skeleton height={128} radius="card" />
          <Skeleton height={152} radius="card" />
        </YStack>
      )}
    </Sheet>
  );
}
