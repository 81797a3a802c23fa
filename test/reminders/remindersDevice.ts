import { CHANGE_DEBOUNCE_MS } from '@/services/reminders/remindersService';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import { buildList, buildTask } from '@/test/builders';
import { createFakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeRemindersGateway, type FakeRemindersState } from '@/test/fakes/FakeRemindersGateway';
import { startTestDevice, type TestDevice } from '@/test/startTestDevice';
import type { Task } from '@/types/task';

export const START_TIME = new Date(2027, 0, 15, 9).getTime();
export const TODAY = '2027-01-15';
export const OTHER_ACCOUNT_LIST_ID = 'exchange';
export const SHARED_LIST_ID = 'shared';
export const DAILY_TASK = buildTask('Daily', { dueAt: TODAY, recurrence: 'FREQ=DAILY' });

export type RemindersDevice = TestDevice & { reminders: FakeRemindersGateway };

/** Starts a device whose store has the default list, a shared list and a list in another account. */
export async function startDevice(state: Partial<FakeRemindersState> = {}): Promise<RemindersDevice> {
  const reminders = new FakeRemindersGateway({
    lists: [
      buildList(),
      buildList({ id: SHARED_LIST_ID }),
      buildList({ id: OTHER_ACCOUNT_LIST_ID, accountName: 'Exchange' }),
    ],
    sharedListIds: [SHARED_LIST_ID],
    ...state,
  });
  return { ...(await startTestDevice(createFakeGateways({ reminders }))), reminders };
}

/** Terminates the app without saving and launches it again. */
export async function relaunchDevice({
  services,
  gateways,
  reminders,
}: RemindersDevice): Promise<RemindersDevice> {
  services.stop();
  return { ...(await startTestDevice({ ...gateways, storage: gateways.storage.clone() })), reminders };
}

export function waitForRefresh(): Promise<void> {
  return jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS);
}

export function enterForeground({ gateways }: TestDevice): Promise<void> {
  gateways.device.setForeground(true);
  return waitForRefresh();
}

export function getVisibleTasks({ store }: TestDevice): Task[] {
  return selectOpenTasks(store.getState());
}
