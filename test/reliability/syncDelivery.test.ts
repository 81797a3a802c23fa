import { FakePushGateway } from '@/dev/FakePushGateway';
import { HOUR_MS } from '@/lib/dates/duration';
import { addTasksToDay } from '@/stores/actions/days';
import { undoChange } from '@/stores/actions/history';
import { createWorkspace, setPriorityCount } from '@/stores/actions/scopes';
import { selectRanking } from '@/stores/selectors/ranking';
import { selectScope, selectScopeTasks } from '@/stores/selectors/scopes';
import { buildList, buildTask, buildTasks, DEFAULT_LIST_ID } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import {
  advanceTime,
  answerPairs,
  createAccount,
  getActivePairs,
  skipDays,
  START_TIME,
  startDevice,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

describe('records', () => {
  test('an answer on one device confirms #1 on the other', async () => {
    const { phone, tablet } = await startPhoneAndTablet(['A', 'B']);

    answerPairs(phone, 'B>A');
    await waitForSync();

    expect(selectRanking(tablet.store.getState(), 'today').rankedTasks[0].id).toBe('B');
  });

  test('a comparison that arrives 60 days before its reminder is kept', async () => {
    const account = createAccount(['A', 'B']);
    const { reminders } = createAccount(['A']);
    const phone = await startDevice(account, 'phone');
    const tablet = await startDevice(account, 'tablet', { reminders });
    answerPairs(phone, 'B>A');
    await skipDays(60, [phone, tablet]);

    reminders.putTask(buildTask('B', { dueAt: '2027-01-01' }));
    await waitForSync();

    expect(selectRanking(tablet.store.getState(), 'today').rankedTasks[0].id).toBe('B');
  });

  test('an undo after a sync reaches the other device', async () => {
    const { phone, tablet } = await startPhoneAndTablet();
    answerPairs(phone, 'A>B', 'B>A');
    await waitForSync();

    undoChange(phone.store);
    await waitForSync();

    expect(getActivePairs(tablet)).toEqual(['A>B']);
  });

  test('a later answer wins although its clock is hours behind', async () => {
    const { phone, tablet } = await startPhoneAndTablet();
    tablet.gateways.device.clockOffset = -6 * HOUR_MS;
    answerPairs(phone, 'A>B');
    await waitForSync();

    answerPairs(tablet, 'B>A');
    await waitForSync();

    expect(getActivePairs(phone)).toEqual(['B>A']);
  });

  test('a cycle formed by two devices loses its oldest comparison on both', async () => {
    const { phone, tablet } = await startPhoneAndTablet();
    answerPairs(phone, 'A>B', 'B>C');
    await advanceTime(1_000);

    answerPairs(tablet, 'C>A');
    await waitForSync();

    expect(getActivePairs(phone)).toEqual(['B>C', 'C>A']);
    expect(getActivePairs(tablet)).toEqual(['B>C', 'C>A']);
  });

  test('a task added to Tomorrow is in Tomorrow on the other device', async () => {
    const { phone, tablet } = await startPhoneAndTablet();

    addTasksToDay(phone.store, 'tomorrow', ['C']);
    await waitForSync();

    expect(selectScopeTasks(tablet.store.getState(), 'tomorrow').candidates).toMatchObject([{ id: 'C' }]);
  });

  test('a workspace finds its list by name and account when the list ids differ', async () => {
    const account = createAccount(['A']);
    const lists = [buildList({ id: 'tablet-list' })];
    const reminders = new FakeRemindersGateway({
      lists,
      tasks: buildTasks(['A'], { listId: 'tablet-list' }),
    });
    const phone = await startDevice(account, 'phone');
    const tablet = await startDevice(account, 'tablet', { reminders });

    const scopeId = createWorkspace(phone.store, {
      name: 'Work',
      description: null,
      k: 1,
      listIds: [DEFAULT_LIST_ID],
    });
    await waitForSync();

    expect(selectScopeTasks(tablet.store.getState(), scopeId).candidates).toMatchObject([{ id: 'A' }]);
  });

  test('a fresh install does not overwrite the settings of Today', async () => {
    const account = createAccount();
    const phone = await startDevice(account, 'phone');
    setPriorityCount(phone.store, 'today', 7);
    await waitForSync();
    const tablet = await startDevice(account, 'tablet', { isOnline: false });
    answerPairs(tablet, 'A>B');
    await waitForSync();

    tablet.gateways.cloudSync.setOnline(true);
    await waitForSync();

    expect([phone, tablet].map(({ store }) => selectScope(store.getState(), 'today')?.k)).toEqual([7, 7]);
  });
});

describe('triggers', () => {
  test('a run of answers causes one write', async () => {
    const { phone } = await startPhoneAndTablet();

    for (const pair of ['A>B', 'B>C', 'C>D', 'A>D']) {
      answerPairs(phone, pair);
      await advanceTime(2_000);
    }
    await waitForSync();

    expect(phone.gateways.cloudSync.writeCount).toBe(1);
  });

  test('a device that only receives creates no key', async () => {
    const { account, phone } = await startPhoneAndTablet();

    answerPairs(phone, 'A>B');
    await waitForSync();

    expect(Object.keys(account.cloud.items)).toEqual(['device.phone']);
  });

  test('leaving the foreground syncs without the delay', async () => {
    const { phone, tablet } = await startPhoneAndTablet();
    answerPairs(phone, 'A>B');

    phone.gateways.device.setForeground(false);
    await advanceTime(0);

    expect(getActivePairs(tablet)).toEqual(['A>B']);
  });

  async function startTabletWithMissedChange(push = new FakePushGateway()) {
    const account = createAccount();
    const tablet = await startDevice(account, 'tablet', { push });
    tablet.gateways.cloudSync.shouldFailCalls = true;
    answerPairs(await startDevice(account, 'phone'), 'A>B');
    await waitForSync();
    tablet.gateways.cloudSync.shouldFailCalls = false;
    return tablet;
  }

  test('entering the foreground syncs', async () => {
    const tablet = await startTabletWithMissedChange();

    tablet.gateways.device.setForeground(true);
    await advanceTime(0);

    expect(getActivePairs(tablet)).toEqual(['A>B']);
  });

  test('a push message syncs', async () => {
    const tablet = await startTabletWithMissedChange();

    tablet.gateways.push.emitMessage();
    await advanceTime(0);

    expect(getActivePairs(tablet)).toEqual(['A>B']);
  });

  test('a failed push registration changes nothing', async () => {
    const push = new FakePushGateway();
    push.shouldFailRegistration = true;
    const tablet = await startTabletWithMissedChange(push);

    await tablet.services.cloudSync.syncNow();

    expect(getActivePairs(tablet)).toEqual(['A>B']);
    expect(tablet.store.getState()).toMatchObject({ syncProblem: null, notice: null });
  });

  test('a sync in progress writes nothing after the services stop', async () => {
    const { phone } = await startPhoneAndTablet();
    answerPairs(phone, 'A>B');

    void phone.services.cloudSync.syncNow();
    phone.services.stop();
    await waitForSync();

    expect(phone.gateways.cloudSync.writeCount).toBe(0);
  });
});
