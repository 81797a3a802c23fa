import type { PropsWithChildren } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';

import { BlockedScreen } from './BlockedScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Renders `children` only with access to Reminders. It does not navigate, so a launch URL stays in effect. */
export function PermissionGate({ children }: PropsWithChildren) {
  const permissionStatus = useAppSelector((state) => state.permissionStatus);

  if (permissionStatus === 'undetermined') return <WelcomeScreen />;
  if (permissionStatus === 'denied') return <BlockedScreen />;
  return children;
}
