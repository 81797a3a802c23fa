import range from 'lodash/range';

import { buildTasks } from '@/test/builders';
import { DAILY_TASK, getVisibleTasks, START_TIME, startDevice } from '@/test/reminders/remindersDevice';
import { normalizeTasks, RemindersSimulation } from '@/test/reminders/RemindersSimulation';

const SEED_COUNT = Number(process.env.REMINDERS_SEED_COUNT ?? 20);
const STEP_COUNT = 25;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test.each(range(SEED_COUNT))(
  'applies every saved edit exactly once under random faults (seed %i)',
  async (seed) => {
    const tasks = [DAILY_TASK, ...buildTasks(['A', 'B', 'C'])];
    const simulation = new RemindersSimulation(await startDevice({ tasks }), seed);

    for (let step = 0; step < STEP_COUNT; step += 1) await simulation.performStep();
    await simulation.recoverFromFaults();

    const { device, expectedTasks } = simulation;
    expect(device.store.getState().pendingWrites).toEqual([]);
    expect(normalizeTasks(device.reminders.getAllTasks())).toEqual(normalizeTasks(expectedTasks));
    expect(normalizeTasks(getVisibleTasks(device))).toEqual(normalizeTasks(device.reminders.getOpenTasks()));
  },
);
