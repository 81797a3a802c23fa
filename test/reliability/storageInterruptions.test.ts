import { answerComparison } from '@/stores/actions/comparisons';
import { cancelReview, startReview } from '@/stores/actions/reviews';
import { createTask } from '@/stores/actions/tasks';
import { selectRanking } from '@/stores/selectors/ranking';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import { buildTask } from '@/test/builders';
import { startTestDevice, type TestDevice } from '@/test/startTestDevice';
import {
  advanceTime,
  answerPairs,
  deletePair,
  getActivePairs,
  START_TIME,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

const STEP_MS = 250;
const STEP_COUNT = 80;

interface Scenario {
  prepare?(phone: TestDevice): void;
  act(phone: TestDevice, tablet: TestDevice): void;
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/**
 * Runs `scenario` on a phone that has ranked A>B>C, and stops the app after 0, 1, 2 and so on of the storage
 * writes that `act` causes. Returns the relaunched phone of each run. The last run is not interrupted.
 */
async function relaunchAfterEachWrite({ prepare, act }: Scenario): Promise<TestDevice[]> {
  const relaunchedPhones: TestDevice[] = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const { phone, tablet } = await startPhoneAndTablet(['A', 'B', 'C']);
    const { storage } = phone.gateways;
    answerPairs(phone, 'A>B', 'B>C');
    prepare?.(phone);
    await waitForSync();

    storage.stopAfterWrites(writeCount);
    act(phone, tablet);
    for (let step = 0; step < STEP_COUNT && !storage.hasStopped; step += 1) await advanceTime(STEP_MS);
    phone.services.stop();

    relaunchedPhones.push(await startTestDevice({ ...phone.gateways, storage: storage.clone() }));
    await waitForSync();
    if (!storage.hasStopped) return relaunchedPhones;
  }
}

function getRankedTitles({ store }: TestDevice): string {
  return selectRanking(store.getState(), 'today')
    .rankedTasks.map(({ title }) => title)
    .join(' ');
}

function answerInReview(phone: TestDevice): void {
  startReview(phone.store, 'today');
  answerPairs(phone, 'C>B');
}

test('a received deletion survives a stop between any two writes', async () => {
  const phones = await relaunchAfterEachWrite({ act: (_, tablet) => deletePair(tablet, 'A>B') });

  expect(phones.length).toBeGreaterThan(2);
  expect(phones.map(getActivePairs)).toEqual(phones.map(() => ['B>C']));
});

test('a review ends once its last answer is stored', async () => {
  const [, ...phones] = await relaunchAfterEachWrite({
    prepare: answerInReview,
    act: (phone) => answerPairs(phone, 'C>A'),
  });

  expect(phones.length).toBeGreaterThan(1);
  expect(phones.map(getRankedTitles)).toEqual(phones.map(() => 'C A B'));
});

test('the answers of a canceled review never count', async () => {
  const phones = await relaunchAfterEachWrite({
    prepare: answerInReview,
    act: ({ store }) => cancelReview(store, 'today'),
  });

  // The review is still open where the app stopped before closing it.
  phones.forEach(({ store }) => cancelReview(store, 'today'));

  expect(phones.length).toBeGreaterThan(2);
  expect(phones.map(getRankedTitles)).toEqual(phones.map(() => 'A B C'));
});

test('a new reminder keeps its answers while it receives its id', async () => {
  const phones = await relaunchAfterEachWrite({
    prepare({ store, gateways }) {
      gateways.reminders.faults.add({ kind: 'error', methods: ['create'] });
      createTask(store, 'today', buildTask('New', { dueAt: '2027-01-08' }));
      const [{ id }] = selectOpenTasks(store.getState()).filter(({ title }) => title === 'New');
      answerComparison(store, { scopeId: 'today', winnerId: id, loserIds: ['A'] });
    },
    act({ gateways }) {
      gateways.reminders.faults.clear();
      gateways.device.setForeground(true);
    },
  });

  expect(phones.length).toBeGreaterThan(2);
  expect(phones.map(getRankedTitles)).toEqual(phones.map(() => 'New A B'));
});
