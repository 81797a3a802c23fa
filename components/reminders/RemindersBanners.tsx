import { useShallow } from 'zustand/react/shallow';

import { useAppSelector } from '@/hooks/useAppSelector';
import { summarizeFailures } from '@/lib/writes/failureSummaries';

import { ReadFailureBanner } from './ReadFailureBanner';
import { WriteFailureBanner } from './WriteFailureBanner';

/** Renders no element while reads and writes succeed. The parent provides the gap between banners. */
export function RemindersBanners() {
  const hasRefreshFailed = useAppSelector((state) => state.hasRefreshFailed);
  const failedWrites = useAppSelector(
    useShallow((state) => state.pendingWrites.filter((write) => write.failure)),
  );

  return (
    <>
      {hasRefreshFailed && <ReadFailureBanner />}
      {summarizeFailures(failedWrites).map((summary) => (
        <WriteFailureBanner key={summary.cause} summary={summary} />
      ))}
    </>
  );
}
