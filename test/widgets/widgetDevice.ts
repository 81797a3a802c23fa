import { UNDO_INTERVAL_MS } from '@/lib/widgets/pendingActions';
import type { AppState } from '@/stores/appStore';
import { selectRanking } from '@/stores/selectors/ranking';
import { buildList, buildTasks } from '@/test/builders';
import { createFakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { FakeWidgetExtension } from '@/test/fakes/FakeWidgetExtension';
import { getIds } from '@/test/ranking/records';
import { startTestDevice, type TestDevice } from '@/test/startTestDevice';
import { parseLocalTime } from '@/test/timeZone';
import type { Task } from '@/types/task';
import type { ScopeContent, WidgetButton } from '@/types/widgetContent';

export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';
export const START_TIME = `${TODAY}T09:41`;

export type WidgetDevice = TestDevice & { extension: FakeWidgetExtension };

/** `tasks` and `lists` go into the reminders store, and the other fields into the app's state. */
type InitialData = Partial<AppState> & { tasks?: Task[] };

export function buildTodayTasks(ids: string[]): Task[] {
  return buildTasks(ids, { dueAt: TODAY });
}

/** Launches the app at `START_TIME`, under fake timers. */
export async function startWidgetDevice({
  tasks = [],
  lists = [buildList()],
  ...state
}: InitialData = {}): Promise<WidgetDevice> {
  jest.useFakeTimers({ now: parseLocalTime(START_TIME) });
  const device = await startTestDevice(
    createFakeGateways({ reminders: new FakeRemindersGateway({ tasks, lists }) }),
  );
  device.store.setState(state);
  return { ...device, extension: new FakeWidgetExtension(device.gateways) };
}

export async function setForeground({ gateways }: WidgetDevice, isForeground: boolean): Promise<void> {
  gateways.device.setForeground(isForeground);
  await jest.advanceTimersByTimeAsync(0);
}

/** Leaves the foreground and terminates the app. */
export async function closeApp(device: WidgetDevice): Promise<void> {
  await setForeground(device, false);
  device.services.stop();
}

/** Returns a device on which the app has published `data` and is no longer running. */
export async function publishAndClose(data?: InitialData): Promise<WidgetDevice> {
  const device = await startWidgetDevice(data);
  await closeApp(device);
  return device;
}

export async function relaunchApp({ services, gateways, extension }: WidgetDevice): Promise<WidgetDevice> {
  services.stop();
  return { ...(await startTestDevice({ ...gateways, storage: gateways.storage.clone() })), extension };
}

export function getChoiceButton({ pair }: Pick<ScopeContent, 'pair'>, taskId: string): WidgetButton {
  const choice = pair?.choices.find(({ id }) => id === taskId);
  if (!choice) throw new Error(`The widget has no choice with taskId ${taskId}`);
  return choice.button;
}

export function getTopTaskButton({ topTask }: Pick<ScopeContent, 'topTask'>): WidgetButton {
  if (!topTask) throw new Error('The widget has no topTask');
  return topTask.button;
}

export function chooseTask(extension: FakeWidgetExtension, taskId: string, scopeId?: string): void {
  extension.tapButton(getChoiceButton(extension.getScopeContent(scopeId), taskId));
  jest.advanceTimersByTime(1_000);
}

/** Taps #1's circle and waits until the completion is final. */
export function completeTopTask(extension: FakeWidgetExtension, scopeId?: string): void {
  extension.tapButton(getTopTaskButton(extension.getScopeContent(scopeId)));
  jest.advanceTimersByTime(2 * UNDO_INTERVAL_MS);
}

export function getWidgetRanking({ topTask, rows, pair }: ScopeContent) {
  const rankedRows = topTask ? [topTask, ...rows.filter((row) => row.rankLabel !== null)] : [];
  return { rankedIds: getIds(rankedRows), choiceIds: getIds(pair?.choices ?? []) };
}

export function getAppRanking({ store }: TestDevice, scopeId = 'today') {
  const { rankedTasks, nextChoices } = selectRanking(store.getState(), scopeId);
  return { rankedIds: getIds(rankedTasks), choiceIds: getIds(nextChoices) };
}

/** Answers until the widget shows no pair. The task that is earlier in `preferredIds` wins. */
export function answerEveryPair(
  extension: FakeWidgetExtension,
  preferredIds: string[],
  scopeId?: string,
): void {
  const findWinnerId = () => {
    const { choiceIds } = getWidgetRanking(extension.getScopeContent(scopeId));
    return preferredIds.find((id) => choiceIds.includes(id));
  };
  for (let winnerId = findWinnerId(); winnerId; winnerId = findWinnerId()) {
    chooseTask(extension, winnerId, scopeId);
  }
}
