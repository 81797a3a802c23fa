import { DAY_MS } from '@/lib/dates/duration';
import { completeTasks } from '@/stores/actions/tasks';
import { selectScopeTasks } from '@/stores/selectors/scopes';
import { buildTasks } from '@/test/builders';
import {
  DAILY_TASK,
  enterForeground,
  type RemindersDevice,
  START_TIME,
  startDevice,
} from '@/test/reminders/remindersDevice';

const TASKS = buildTasks(['A', 'B']);

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test('reads nothing before a grant', async () => {
    const { reminders } = await startDevice({ permissionStatus: 'undetermined' });

    expect(reminders.faults.getCallCount('getLists')).toBe(0);
  });

  test('fetches the tasks after a grant', async () => {
    const { store, services } = await startDevice({ tasks: TASKS, permissionStatus: 'undetermined' });

    await services.reminders.requestPermission();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState()).toMatchObject({ permissionStatus: 'granted', fetchedTasks: TASKS });
  });

  test('records a denial', async () => {
    const { store, services } = await startDevice({
      permissionStatus: 'undetermined',
      permissionResponse: 'denied',
    });

    await services.reminders.requestPermission();

    expect(store.getState().permissionStatus).toBe('denied');
  });

  test('reports a failed request', async () => {
    const { store, services, reminders } = await startDevice({ permissionStatus: 'undetermined' });
    reminders.faults.add({ kind: 'error', methods: ['requestPermission'] });

    await services.reminders.requestPermission();

    expect(store.getState()).toMatchObject({ permissionStatus: 'undetermined', notice: { tone: 'error' } });
  });

  test('detects a revocation on foreground and keeps the tasks', async () => {
    const device = await startDevice({ tasks: TASKS });

    device.reminders.permissionStatus = 'denied';
    await enterForeground(device);

    expect(device.store.getState()).toMatchObject({ permissionStatus: 'denied', fetchedTasks: TASKS });
  });
});

test('refreshes 500 ms after a change event', async () => {
  const { store, reminders } = await startDevice();

  reminders.putTask(TASKS[0]);
  await jest.advanceTimersByTimeAsync(499);
  expect(store.getState().fetchedTasks).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().fetchedTasks).toEqual([TASKS[0]]);
});

describe('a repeating task is a candidate in Today', () => {
  async function getNextDayCandidates(device: RemindersDevice) {
    jest.setSystemTime(START_TIME + DAY_MS);
    await enterForeground(device);
    return selectScopeTasks(device.store.getState(), 'today').candidates;
  }

  test('on the day after another app completed it', async () => {
    const device = await startDevice({ tasks: [DAILY_TASK] });

    device.reminders.database.completeTask(DAILY_TASK.id);

    expect(await getNextDayCandidates(device)).toMatchObject([{ dueAt: '2027-01-16' }]);
  });

  test('when the previous day’s completion is sent late', async () => {
    const device = await startDevice({ tasks: [DAILY_TASK] });
    device.reminders.faults.add({ kind: 'error', methods: ['complete'], callCount: 1 });

    completeTasks(device.store, [DAILY_TASK.id]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await getNextDayCandidates(device)).toMatchObject([{ dueAt: '2027-01-16' }]);
  });

  test('after another app rescheduled it to the current day', async () => {
    const device = await startDevice({ tasks: [DAILY_TASK] });

    device.reminders.putTask({ ...DAILY_TASK, dueAt: '2027-01-16', lastModified: START_TIME + DAY_MS });

    expect(await getNextDayCandidates(device)).toMatchObject([{ dueAt: '2027-01-16' }]);
  });
});

describe('after stop', () => {
  async function stopDuringCalls() {
    const device = await startDevice({ tasks: TASKS });
    device.reminders.faults.add({ kind: 'delay', delayMs: 1_000 });
    completeTasks(device.store, ['A', 'B']);
    await enterForeground(device);
    device.services.stop();
    return device;
  }

  test('a late response does not change the store', async () => {
    const { store } = await stopDuringCalls();
    const state = store.getState();

    await jest.runAllTimersAsync();

    expect(store.getState()).toBe(state);
  });

  test('the rest of a batch is not sent', async () => {
    const { reminders } = await stopDuringCalls();

    await jest.runAllTimersAsync();

    expect(reminders.faults.getCallCount('complete')).toBe(1);
  });
});
