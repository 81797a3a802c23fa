import { HOUR_MS } from '@/lib/dates/duration';
import { buildTask } from '@/test/builders';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import { startTestDevice } from '@/test/startTestDevice';
import {
  buildTodayTasks,
  chooseTask,
  completeTopTask,
  getTopTaskButton,
  getWidgetRanking,
  publishAndClose,
  relaunchApp,
  TODAY,
  TOMORROW,
  type WidgetDevice,
} from '@/test/widgets/widgetDevice';

/** Leaves two answers, the completions of a repeating and a plain task, and one undone completion. */
async function prepareActions(): Promise<WidgetDevice> {
  const device = await publishAndClose({
    tasks: [...buildTodayTasks(['A', 'B']), buildTask('Daily', { dueAt: TODAY, recurrence: 'FREQ=DAILY' })],
  });
  const { extension } = device;
  chooseTask(extension, 'A');
  chooseTask(extension, 'Daily');
  completeTopTask(extension);
  completeTopTask(extension);
  // Both files have the kind `complete`, so the second alone would complete B.
  const button = getTopTaskButton(extension.getScopeContent());
  extension.tapButton(button);
  extension.tapButton(button);
  jest.advanceTimersByTime(HOUR_MS);
  return device;
}

/** Runs the app until it has made `writeCount` writes. Returns false when it finished with no further write. */
async function runUntilTermination({ gateways }: WidgetDevice, writeCount: number): Promise<boolean> {
  let remainingWriteCount = writeCount;
  function limitWrites<Gateway extends object>(gateway: Gateway, methodNames: (keyof Gateway)[]): Gateway {
    const limitedGateway = Object.create(gateway);
    for (const methodName of methodNames) {
      const method = gateway[methodName] as (...parameters: unknown[]) => Promise<unknown>;
      limitedGateway[methodName] = (...parameters: unknown[]) => {
        remainingWriteCount -= 1;
        return remainingWriteCount < 0 ? new Promise(() => {}) : method.apply(gateway, parameters);
      };
    }
    return limitedGateway;
  }

  const limitedGateways: FakeGateways = {
    ...gateways,
    storage: limitWrites(gateways.storage, ['setItem']),
    reminders: limitWrites(gateways.reminders, ['complete']),
    widget: limitWrites(gateways.widget, ['writeSnapshotFile', 'deleteActionFile']),
  };
  const { services } = await startTestDevice(limitedGateways);
  await jest.advanceTimersByTimeAsync(10_000);
  services.stop();
  return remainingWriteCount < 0;
}

/** Calls `checkDevice` for a termination before each write to storage, to the reminders and to the app group. */
async function forEachTermination(checkDevice: (device: WidgetDevice) => unknown): Promise<void> {
  let writeCount = 0;
  for (let wasTerminated = true; wasTerminated; writeCount += 1) {
    const device = await prepareActions();
    wasTerminated = await runUntilTermination(device, writeCount);
    await checkDevice(device);
  }
  expect(writeCount).toBeGreaterThan(15);
}

test('the widget shows the same ranking after any termination', async () => {
  await forEachTermination(({ extension }) => {
    expect(getWidgetRanking(extension.getScopeContent())).toEqual({ rankedIds: ['B'], choiceIds: [] });
  });
});

test('the next launch applies each action exactly once after any termination', async () => {
  await forEachTermination(async (device) => {
    const { store, services, gateways } = await relaunchApp(device);
    await jest.advanceTimersByTimeAsync(10_000);
    services.stop();

    expect(store.getState().comparisons).toMatchObject([
      { winnerId: 'A', loserId: 'B', deleted: false },
      { winnerId: 'Daily', loserId: 'A', deleted: false },
    ]);
    expect(gateways.reminders.getOpenTasks()).toMatchObject([{ id: 'B' }, { id: 'Daily', dueAt: TOMORROW }]);
    expect(gateways.widget.actionFiles.size).toBe(0);
  });
});
