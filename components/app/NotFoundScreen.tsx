import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title="Nothing here"
        text="That link doesn’t lead anywhere in Foremost."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
