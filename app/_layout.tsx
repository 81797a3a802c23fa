import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppFrame } from '@/components/app/AppFrame';
import { NoticeToast } from '@/components/app/NoticeToast';
import { RootStack } from '@/components/app/RootStack';
import { SplashScreenHider } from '@/components/app/SplashScreenHider';
import { PermissionGate } from '@/components/onboarding/PermissionGate';
import { LoadGate } from '@/components/sync/LoadGate';

export { ErrorScreen as ErrorBoundary } from '@/components/app/ErrorScreen';

/** A deep link to a sheet opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppFrame>
      <SplashScreenHider />
      <NoticeToast />
      <LoadGate>
        <PermissionGate>
          <RootStack />
        </PermissionGate>
      </LoadGate>
    </AppFrame>
  );
}
