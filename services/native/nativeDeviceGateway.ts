import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';

import { deviceIdModule } from '@/modules/device-id';
import type { DeviceGateway } from '@/services/gateways/deviceGateway';

/**
 * Reports the `inactive` state as leaving the foreground: the app switcher can terminate the app from that
 * state, and widget reloads are exempt from the daily budget only until the `background` state.
 */
function subscribeToForeground(onChange: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState === 'active';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state === 'active';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    onChange(isForeground);
  });
  return () => subscription.remove();
}

export const nativeDeviceGateway: DeviceGateway = {
  getNow: () => Date.now(),
  createId: () => randomUUID(),
  getDeviceId: () => deviceIdModule.getDeviceId(),
  openSettings: () => Linking.openSettings(),
  subscribeToForeground,
};
