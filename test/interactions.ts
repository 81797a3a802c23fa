import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Alert } from 'react-native';

type TestElement = ReturnType<typeof screen.getByText>;

/** Longer than the input lock, the refresh debounce and the save delay. */
export const SETTLE_DURATION_MS = 1_000;

/** Advances the fake timers and flushes the promises and renders that follow. */
export async function advanceTime(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressElement(element: TestElement): Promise<void> {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTab(name: string): Promise<void> {
  return pressElement(screen.getByRole('tab', { name }));
}

export function pressMenuItem(label: string | RegExp): Promise<void> {
  return pressElement(within(screen.getByTestId('menu')).getByText(label));
}

/** Completes a swipe on the `SwipeableRow` that contains `element`. Jest cannot measure the drag itself. */
export async function swipeRow(element: TestElement, direction: 'left' | 'right'): Promise<void> {
  fireEvent(element, 'swipeableWillOpen', direction);
  await advanceTime();
}

/** Returns the newest system alert since `renderApp`, or undefined when none was shown. */
export function getLastAlert() {
  const call = jest.mocked(Alert.alert).mock.lastCall;
  return call && { title: call[0], message: call[1], buttons: call[2] ?? [] };
}

export async function pressAlertButton(label: string): Promise<void> {
  const button = getLastAlert()?.buttons.find(({ text }) => text === label);
  if (!button) throw new Error(`The last alert has no button with label "${label}"`);
  await act(async () => button.onPress?.());
  await advanceTime();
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
