import { FakePushGateway } from '@/dev/FakePushGateway';
import type { Gateways } from '@/services/gateways';

import { FakeCloudSyncGateway } from './FakeCloudSyncGateway';
import { FakeDeviceGateway } from './FakeDeviceGateway';
import { FakeLiveActivityGateway } from './FakeLiveActivityGateway';
import { FakeRemindersGateway } from './FakeRemindersGateway';
import { FakeStorageGateway } from './FakeStorageGateway';
import { FakeWidgetGateway } from './FakeWidgetGateway';

export interface FakeGateways extends Gateways {
  reminders: FakeRemindersGateway;
  widget: FakeWidgetGateway;
  liveActivity: FakeLiveActivityGateway;
  cloudSync: FakeCloudSyncGateway;
  push: FakePushGateway;
  storage: FakeStorageGateway;
  device: FakeDeviceGateway;
}

export function createFakeGateways(overrides: Partial<FakeGateways> = {}): FakeGateways {
  const device = overrides.device ?? new FakeDeviceGateway();
  return {
    reminders: new FakeRemindersGateway({}, () => device.getNow()),
    widget: new FakeWidgetGateway(),
    liveActivity: new FakeLiveActivityGateway(),
    cloudSync: new FakeCloudSyncGateway(),
    push: new FakePushGateway(),
    storage: new FakeStorageGateway(),
    device,
    ...overrides,
  };
}
