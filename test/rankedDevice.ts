import type { Task, TaskFields } from '@/types/task';

import { answerPairs } from './answerPairs';
import { buildList, buildTasks, DEFAULT_LIST_ID } from './builders';
import { createFakeGateways } from './fakes/createFakeGateways';
import { FakeRemindersGateway } from './fakes/FakeRemindersGateway';
import { startTestDevice, type TestDevice } from './startTestDevice';

export const TODAY = '2027-01-15';

export const NEW_TASK_FIELDS: TaskFields = {
  title: 'D',
  notes: null,
  listId: DEFAULT_LIST_ID,
  dueAt: TODAY,
  hasTime: false,
  recurrence: null,
};

/** Starts a device at 09:00 on `TODAY`, under fake timers, with Today ranked A, B, C. */
export async function startRankedDevice(extraTasks: Task[] = []): Promise<TestDevice> {
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00`) });
  const reminders = new FakeRemindersGateway({
    lists: [buildList(), buildList({ id: 'other-account', accountName: 'Exchange' })],
    tasks: [...buildTasks(['A', 'B', 'C'], { dueAt: TODAY }), ...extraTasks],
  });
  const device = await startTestDevice(createFakeGateways({ reminders }));
  answerPairs(device.store, ['A>B', 'B>C']);
  return device;
}

/** Waits longer than the delay of a delete and the refresh that follows it. */
export function waitForWrites(): Promise<void> {
  return jest.advanceTimersByTimeAsync(15_000);
}
