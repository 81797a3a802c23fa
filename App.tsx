import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/components/app/ServicesProvider';
import type { Gateways } from '@/services/gateways';

const routeContext = require.context('./app', true, /\.tsx$/);

export function App({ gateways }: { gateways: Gateways }) {
  return (
    <ServicesProvider gateways={gateways}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
