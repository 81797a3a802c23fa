import type { CloudSyncGateway } from './cloudSyncGateway';
import type { DeviceGateway } from './deviceGateway';
import type { LiveActivityGateway } from './liveActivityGateway';
import type { PushGateway } from './pushGateway';
import type { RemindersGateway } from './remindersGateway';
import type { StorageGateway } from './storageGateway';
import type { WidgetGateway } from './widgetGateway';

/** Every platform dependency of the app. The entry point chooses the implementations. */
export interface Gateways {
  reminders: RemindersGateway;
  widget: WidgetGateway;
  liveActivity: LiveActivityGateway;
  cloudSync: CloudSyncGateway;
  push: PushGateway;
  storage: StorageGateway;
  device: DeviceGateway;
}
