import type { RemindersErrorCode } from '@/services/gateways/remindersGateway';
import type { WriteFailure } from '@/types/pendingWrite';

/** Each message follows a title that names one task or many. */
export const WRITE_FAILURES: Record<RemindersErrorCode, WriteFailure> = {
  unavailable: { message: 'Reminders didn’t respond. Nothing is lost.', isPermanent: false },
  permissionDenied: { message: 'Foremost needs access to Reminders. Nothing is lost.', isPermanent: false },
  taskNotFound: { message: 'No longer in Reminders.', isPermanent: true },
  listNotFound: { message: 'The list is no longer in Reminders.', isPermanent: true },
  listReadOnly: { message: 'The list is read-only.', isPermanent: true },
  moveUnsupported: {
    message: 'Only the Reminders app can move tasks into or out of a shared list.',
    isPermanent: true,
  },
  invalidFields: { message: 'Reminders didn’t accept the date or repeat setting.', isPermanent: true },
};

export const UNSAVED_ATTEMPT_FAILURE: WriteFailure = {
  message: 'Foremost can’t save on this device. Free up some storage, then try again.',
  isPermanent: false,
};
