import { type ErrorBoundaryProps, router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { AppFrame } from './AppFrame';

/** Replaces the root layout after a render error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  function openToday() {
    router.replace('/');
    void retry();
  }

  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="warning"
          tone="warning"
          title="Something went wrong"
          text="Foremost couldn’t show that screen. Your reminders and your ranking are safe."
          action={{ label: 'Back to Today', onPress: openToday }}
        />
      </Screen>
    </AppFrame>
  );
}
