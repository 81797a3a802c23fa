import { type Services, startServices } from '@/services/startServices';
import { type AppStore, createAppStore } from '@/stores/appStore';

import { createFakeGateways, type FakeGateways } from './fakes/createFakeGateways';

export interface TestDevice {
  store: AppStore;
  services: Services;
  gateways: FakeGateways;
}

/** Launches the app without its UI, under fake timers. To relaunch, call `services.stop` and pass the same gateways. */
export async function startTestDevice(gateways = createFakeGateways()): Promise<TestDevice> {
  const store = createAppStore(gateways.device);
  const services = startServices(store, gateways);
  await jest.advanceTimersByTimeAsync(0);
  return { store, services, gateways };
}
