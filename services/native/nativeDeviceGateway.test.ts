import { AppState, type AppStateStatus } from 'react-native';

import { nativeDeviceGateway } from './nativeDeviceGateway';

jest.mock('@/modules/device-id', () => ({ deviceIdModule: {} }));

function subscribeInState(initialState: AppStateStatus) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  const reportedValues: boolean[] = [];
  const unsubscribe = nativeDeviceGateway.subscribeToForeground((value) => reportedValues.push(value));
  const emitStates = (...states: AppStateStatus[]) =>
    states.forEach((state) => listeners.forEach((listener) => listener(state)));
  return { reportedValues, emitStates, unsubscribe };
}

describe('subscribeToForeground', () => {
  test('reports leaving the foreground as soon as the app is inactive', () => {
    const { reportedValues, emitStates } = subscribeInState('active');

    emitStates('inactive');

    expect(reportedValues).toEqual([false]);
  });

  test('reports each transition once', () => {
    const { reportedValues, emitStates } = subscribeInState('active');

    emitStates('inactive', 'background', 'active');

    expect(reportedValues).toEqual([false, true]);
  });

  test('reports entering the foreground after a background launch', () => {
    const { reportedValues, emitStates } = subscribeInState('background');

    emitStates('active');

    expect(reportedValues).toEqual([true]);
  });

  test('reports nothing after unsubscribing', () => {
    const { reportedValues, emitStates, unsubscribe } = subscribeInState('active');

    unsubscribe();
    emitStates('background');

    expect(reportedValues).toEqual([]);
  });
});
