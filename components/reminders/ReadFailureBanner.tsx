import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { showNotice } from '@/stores/actions/notices';

export function ReadFailureBanner() {
  const store = useAppStore();
  const { reminders } = useServices();
  const hasFetchedTasks = useAppSelector((state) => state.hasFetchedTasks);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRefresh() {
    if (isRetrying) return;
    setIsRetrying(true);
    await reminders.refreshTasks();
    setIsRetrying(false);
    if (store.getState().hasRefreshFailed) {
      showNotice(store, { message: 'Still can’t reach Reminders', tone: 'error' });
    }
  }

  return (
    <Banner
      tone={hasFetchedTasks ? 'warning' : 'error'}
      title="Can’t reach Reminders"
      text={
        hasFetchedTasks
          ? 'Showing your tasks as they last loaded.'
          : 'Your reminders are safe. They just didn’t load.'
      }
      actions={[{ label: isRetrying ? 'Retrying…' : 'Retry', onPress: retryRefresh }]}
    />
  );
}
