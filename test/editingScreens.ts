import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeRemindersGateway, type FakeRemindersState } from './fakes/FakeRemindersGateway';
import { advanceTime, pressButton, pressElement } from './interactions';
import { SETTLE_DURATION_MS } from './rankingScreen';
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

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function pressCheckbox(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('checkbox', { name }));
}

/** Presses a button and waits until its writes have reached the reminders store. */
export async function submitWithButton(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Runs `applyChange` as another app or device would, and waits for the refresh. */
export async function applyExternalChange(applyChange: () => unknown): Promise<void> {
  await act(async () => void applyChange());
  await advanceTime(SETTLE_DURATION_MS);
}

/** Sends the event with which iOS reports a swipe down on the top sheet. */
export async function swipeSheetDown(): Promise<void> {
  const sheets = screen.UNSAFE_root.findAll(
    ({ props }) => props.screenId && props.stackPresentation === 'modal',
  );
  const sheet = sheets[sheets.length - 1];
  const eventName = sheet.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(sheet, eventName, { nativeEvent: { dismissCount: 1 } });
  await advanceTime(SETTLE_DURATION_MS);
}
