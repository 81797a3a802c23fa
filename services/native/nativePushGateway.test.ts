import {
  addNotificationReceivedListener,
  getDevicePushTokenAsync,
  type Notification,
} from 'expo-notifications';

import { nativePushGateway } from './nativePushGateway';

// The mock has no other function, so a permission prompt or a request for an Expo token would throw.
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

const addListenerMock = jest.mocked(addNotificationReceivedListener);

afterEach(() => jest.resetAllMocks());

test('registers with the device token only', async () => {
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'ios', data: 'apns-token' });

  await expect(nativePushGateway.register()).resolves.toBe('apns-token');
});

test('passes no content of a message to the handler', () => {
  const handler = jest.fn();
  nativePushGateway.onMessage(handler);

  addListenerMock.mock.calls[0][0]({ date: 1 } as Notification);

  expect(handler.mock.calls).toEqual([[]]);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  addListenerMock.mockReturnValue({ remove });
  const unsubscribe = nativePushGateway.onMessage(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
