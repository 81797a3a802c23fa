import { FakeRemindersGateway, type FakeRemindersState } from './fakes/FakeRemindersGateway';
import { renderApp } from './renderApp';
import { parseLocalTime } from './timeZone';

export const TODAY = '2027-01-08';
export const TOMORROW = '2027-01-09';

/** Launches the app at `url` on Friday, January 8, 2027. */
export async function renderWithReminders(
  url: string,
  state: Partial<FakeRemindersState> = {},
  time = '09:41',
) {
  jest.useFakeTimers({ now: parseLocalTime(`${TODAY}T${time}`) });
  const reminders = new FakeRemindersGateway(state);
  return { ...(await renderApp({ url, gateways: { reminders } })), reminders };
}
