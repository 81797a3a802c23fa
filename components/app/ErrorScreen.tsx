import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { AppFrame } from './AppFrame';

/** Replaces the root layout after a render error. `retry` mounts the navigators again at their first screen. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="warning"
          tone="warning"
          title="Something went wrong"
          text="Foremost couldn’t show that screen. Your reminders and your ranking are safe."
          action={{ label: 'Back to Today', onPress: retry }}
        />
      </Screen>
    </AppFrame>
  );
}
