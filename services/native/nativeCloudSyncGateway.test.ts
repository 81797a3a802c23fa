import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import { nativeCloudSyncGateway } from './nativeCloudSyncGateway';

afterEach(() => jest.restoreAllMocks());

test.each([
  { hasEntitlement: true, isSignedIn: true, expected: true },
  { hasEntitlement: false, isSignedIn: true, expected: false },
  { hasEntitlement: true, isSignedIn: false, expected: false },
])(
  'requestSync resolves to $expected with hasEntitlement $hasEntitlement and isSignedIn $isSignedIn',
  async (row) => {
    jest.spyOn(CloudKVStorage, 'sync').mockResolvedValue(row.hasEntitlement);
    jest.spyOn(CloudStorage, 'isCloudAvailable').mockResolvedValue(row.isSignedIn);

    await expect(nativeCloudSyncGateway.requestSync()).resolves.toBe(row.expected);
  },
);

test('setItem resolves to quotaExceeded for the quota error', async () => {
  const error = new CloudStorageError('Quota exceeded', CloudStorageErrorCode.KV_QUOTA_EXCEEDED);
  jest.spyOn(CloudKVStorage, 'setItem').mockRejectedValue(error);

  await expect(nativeCloudSyncGateway.setItem('key', 'value')).resolves.toBe('quotaExceeded');
});

test('setItem rejects with any other error', async () => {
  const error = new CloudStorageError('Invalid key', CloudStorageErrorCode.KV_INVALID_KEY);
  jest.spyOn(CloudKVStorage, 'setItem').mockRejectedValue(error);

  await expect(nativeCloudSyncGateway.setItem('', 'value')).rejects.toBe(error);
});

test.each([
  [CloudKVChangeReason.ServerChange, 'remoteChange'],
  [CloudKVChangeReason.InitialSync, 'remoteChange'],
  [CloudKVChangeReason.QuotaViolation, 'quotaExceeded'],
  [CloudKVChangeReason.AccountChange, 'accountChange'],
])('reports %s as %s', (reason, expectedReason) => {
  const subscribeSpy = jest.spyOn(CloudKVStorage, 'subscribeToExternalChanges').mockImplementation();
  const onChange = jest.fn();
  nativeCloudSyncGateway.subscribe(onChange);

  subscribeSpy.mock.calls[0][0]({ reason, changedKeys: [] });

  expect(onChange).toHaveBeenCalledWith(expectedReason);
});

test('unsubscribes the listener that it subscribed', () => {
  const subscribeSpy = jest.spyOn(CloudKVStorage, 'subscribeToExternalChanges').mockImplementation();
  const unsubscribeSpy = jest.spyOn(CloudKVStorage, 'unsubscribeFromExternalChanges').mockImplementation();
  const unsubscribe = nativeCloudSyncGateway.subscribe(jest.fn());

  unsubscribe();

  expect(unsubscribeSpy).toHaveBeenCalledWith(subscribeSpy.mock.calls[0][0]);
});
