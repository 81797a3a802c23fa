import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';

import type { PushGateway } from '@/services/gateways/pushGateway';

export const nativePushGateway: PushGateway = {
  // APNs issues a device token without notification permission. An Expo push token would contact a vendor.
  async register() {
    const token = await getDevicePushTokenAsync();
    return token.data;
  },

  onMessage(handler) {
    const subscription = addNotificationReceivedListener(() => handler());
    return () => subscription.remove();
  },
};
