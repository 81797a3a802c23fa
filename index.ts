import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Gateways } from '@/services/gateways';
import { nativeCloudSyncGateway } from '@/services/native/nativeCloudSyncGateway';
import { nativeDeviceGateway } from '@/services/native/nativeDeviceGateway';
import { nativeLiveActivityGateway } from '@/services/native/nativeLiveActivityGateway';
import { nativePushGateway } from '@/services/native/nativePushGateway';
import { nativeRemindersGateway } from '@/services/native/nativeRemindersGateway';
import { nativeWidgetGateway } from '@/services/native/nativeWidgetGateway';

import { App } from './App';

const gateways: Gateways = {
  reminders: nativeRemindersGateway,
  widget: nativeWidgetGateway,
  liveActivity: nativeLiveActivityGateway,
  cloudSync: nativeCloudSyncGateway,
  push: nativePushGateway,
  storage: AsyncStorage,
  device: nativeDeviceGateway,
};

registerRootComponent(() => createElement(App, { gateways }));
