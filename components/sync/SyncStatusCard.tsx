import { StatusCard } from '@/components/ui/StatusCard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { isSyncPaused } from '@/lib/sync/syncStatus';
import { showNotice } from '@/stores/actions/notices';

import { useSyncStatus } from './useSyncStatus';

export function SyncStatusCard() {
  const store = useAppStore();
  const { cloudSync } = useServices();
  const { isHealthy, title, detail } = useSyncStatus();
  const isPaused = useAppSelector((state) => isSyncPaused(state.syncState));

  async function retrySync() {
    await cloudSync.syncNow();
    if (store.getState().syncProblem)
      showNotice(store, { message: 'Checked again. No change yet.', tone: 'info' });
  }

  if (isHealthy) return <StatusCard icon="cloud" tone="success" title={title} text={detail} />;

  const action = isPaused
    ? { label: 'Sync with this account', onPress: cloudSync.acceptAccountChange }
    : { label: 'Check again', onPress: retrySync };
  return <StatusCard icon="cloudOff" tone="warning" title={title} text={detail} action={action} />;
}
