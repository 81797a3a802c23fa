import type { DateFormat } from '@/lib/dates/dateFormat';
import { formatComparisonDate } from '@/lib/dates/labels';
import type { SyncProblem, SyncState } from '@/types/syncState';

interface SyncStatusInput {
  syncState: Pick<SyncState, 'accountChange' | 'lastReceivedAt'>;
  syncProblem: SyncProblem | null;
  now: number;
}

interface SyncStatus {
  isHealthy: boolean;
  title: string;
  detail: string;
}

const PROBLEM_TEXTS: Record<SyncProblem | 'accountChange', Omit<SyncStatus, 'isHealthy'>> = {
  accountChange: {
    title: 'Sync is paused',
    detail:
      'Your iCloud account changed. Your rankings stay on this device until you sync with this account.',
  },
  unavailable: {
    title: 'iCloud is unavailable',
    detail:
      'Your rankings are safe on this device. To sync them, sign in to iCloud and turn on iCloud Drive.',
  },
  quotaExceeded: {
    title: 'Sync storage is full',
    detail:
      'Foremost has used all the room iCloud gives it. New answers stay on this device. Room frees up 30 days after you finish tasks.',
  },
  newerFormat: {
    title: 'Update Foremost to keep syncing',
    detail: 'Some changes come from a newer version of Foremost. They’ll appear here once you update.',
  },
  unreadablePayload: {
    title: 'Some changes couldn’t be read',
    detail:
      'Nothing on this device was lost. Open Foremost on your other devices to send their changes again.',
  },
};

export function isSyncPaused({ accountChange }: Pick<SyncState, 'accountChange'>): boolean {
  return accountChange === 'unanswered' || accountChange === 'declined';
}

/** iCloud confirms no upload, so the healthy status mentions only what this device received. */
export function describeSyncStatus(
  { syncState, syncProblem, now }: SyncStatusInput,
  dateFormat: DateFormat,
): SyncStatus {
  const problem = isSyncPaused(syncState) ? 'accountChange' : syncProblem;
  if (problem) return { isHealthy: false, ...PROBLEM_TEXTS[problem] };

  const { lastReceivedAt } = syncState;
  const detail =
    lastReceivedAt === null
      ? 'No changes received from other devices yet'
      : `Last change received: ${formatComparisonDate(lastReceivedAt, now, dateFormat)}`;
  return { isHealthy: true, title: 'iCloud sync is on', detail };
}
