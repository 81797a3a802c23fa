import { formatCount } from '@/lib/text/plural';
import type { Scope } from '@/types/scope';
import type { WidgetMessage } from '@/types/widgetContent';
import type { ScopeSummary } from '@/types/widgetSnapshot';

export const NO_DATA_MESSAGE: WidgetMessage = {
  symbolName: 'checklist',
  tone: 'neutral',
  title: 'Open Foremost',
  detail: 'Your tasks will appear here.',
};

export const NO_PERMISSION_MESSAGE: WidgetMessage = {
  symbolName: 'lock',
  tone: 'neutral',
  title: 'No access to Reminders',
  detail: 'Open Foremost to allow it.',
};

export const OPEN_APP_MESSAGE: WidgetMessage = {
  symbolName: 'arrow.up.forward.app',
  tone: 'neutral',
  title: 'Open to continue',
  detail: 'Your last tap is saved.',
};

export const EXPIRED_MESSAGE: WidgetMessage = {
  symbolName: 'arrow.clockwise',
  tone: 'neutral',
  title: 'Open to refresh',
  detail: 'Your tasks may have changed.',
};

export const NO_DEADLINES_MESSAGE: WidgetMessage = {
  symbolName: 'calendar',
  tone: 'neutral',
  title: 'No deadlines',
  detail: 'Reminders with a due date appear here.',
};

const EMPTY_SCOPE_MESSAGES: Record<Scope['kind'], Pick<WidgetMessage, 'symbolName' | 'detail'>> = {
  today: { symbolName: 'sun.max', detail: 'Tap to plan your day.' },
  tomorrow: { symbolName: 'sunrise', detail: 'Tap to plan tomorrow.' },
  workspace: { symbolName: 'tray', detail: 'Tap to add a reminder.' },
};

function buildDeferralMessage(detail: string): WidgetMessage {
  return { symbolName: 'clock', tone: 'neutral', title: 'Nothing for right now', detail };
}

/** Returns the message of a scope without candidates. */
export function getEmptyMessage(scope: Scope, summary: ScopeSummary): WidgetMessage {
  const { laterCount, upcomingCount, completedCount } = summary;
  if (laterCount > 0) return buildDeferralMessage(`${formatCount(laterCount, 'task')} later today.`);
  if (completedCount > 0) {
    const title = scope.kind === 'workspace' ? 'All done' : `All done for ${scope.kind}`;
    const detail = `You finished ${formatCount(completedCount, 'task')}.`;
    return { symbolName: 'checkmark.circle', tone: 'success', title, detail };
  }
  if (upcomingCount > 0) return buildDeferralMessage(`${formatCount(upcomingCount, 'task')} coming up.`);
  return { ...EMPTY_SCOPE_MESSAGES[scope.kind], tone: 'neutral', title: 'No tasks yet' };
}

/** `unsyncedCount` is the number of completions that have not reached the reminders store. */
export function formatSyncHint(unsyncedCount: number): string | null {
  return unsyncedCount > 0 ? `${unsyncedCount} done · open to sync` : null;
}
