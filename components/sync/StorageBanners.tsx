import { Banner } from '@/components/ui/Banner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { showNotice } from '@/stores/actions/notices';
import { dismissNewerFormatWarning, dismissUnreadableDataWarning } from '@/stores/actions/storageWarnings';

export function StorageBanners() {
  const store = useAppStore();
  const { persistence, cloudSync } = useServices();
  const hasSaveFailed = useAppSelector((state) => state.hasSaveFailed);
  const hasUnreadableData = useAppSelector((state) => state.hasUnreadableData);
  const hasNewerFormatData = useAppSelector((state) => state.hasNewerFormatData);
  const hasAccountChanged = useAppSelector((state) => state.syncState.accountChange === 'unanswered');

  async function retrySave() {
    const isSaved = await persistence.flushState();
    showNotice(
      store,
      isSaved
        ? { message: 'Your changes are saved', tone: 'success' }
        : { message: 'Still can’t save', tone: 'error' },
    );
  }

  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="error"
          title="Couldn’t save your latest changes"
          text="This device may be out of storage. Free up some space, and Foremost will save them."
          actions={[{ label: 'Retry', onPress: retrySave }]}
        />
      )}
      {hasUnreadableData && (
        <Banner
          tone="warning"
          title="Some saved data couldn’t be read"
          text="Your reminders are safe, and everything readable was kept. You may be asked a few comparisons again."
          actions={[{ label: 'OK', onPress: () => dismissUnreadableDataWarning(store) }]}
        />
      )}
      {hasNewerFormatData && (
        <Banner
          tone="warning"
          title="Update Foremost to see everything"
          text="Some of your data was saved by a newer version. It’s untouched, and comes back when you update."
          actions={[{ label: 'OK', onPress: () => dismissNewerFormatWarning(store) }]}
        />
      )}
      {hasAccountChanged && (
        <Banner
          tone="warning"
          icon="cloudOff"
          title="Your iCloud account changed"
          text="Sync is paused. Do you want to add this device’s rankings and workspaces to the new account?"
          actions={[
            { label: 'Add and sync', onPress: cloudSync.acceptAccountChange },
            { label: 'Not now', onPress: cloudSync.declineAccountChange },
          ]}
        />
      )}
    </>
  );
}
