import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { describeSyncStatus } from '@/lib/sync/syncStatus';

export function useSyncStatus() {
  const syncState = useAppSelector((state) => state.syncState);
  const syncProblem = useAppSelector((state) => state.syncProblem);
  const now = useAppSelector((state) => state.now);
  return describeSyncStatus({ syncState, syncProblem, now }, useDateFormat());
}
