import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';

/** Withholds `children` until the stored state is loaded, so that no edit is made on top of an empty store. */
export function LoadGate({ children }: PropsWithChildren) {
  const { persistence } = useServices();
  const isLoaded = useAppSelector((state) => state.isLoaded);
  const hasLoadFailed = useAppSelector((state) => state.hasLoadFailed);

  if (isLoaded) return children;
  if (!hasLoadFailed) return null;

  return (
    <Screen>
      <EmptyState
        icon="warning"
        tone="warning"
        title="Couldn’t open your rankings"
        text="Nothing has been changed or deleted. If this keeps happening, restart your device."
        action={{ label: 'Try again', icon: 'refresh', onPress: persistence.retryLoad }}
      />
    </Screen>
  );
}
