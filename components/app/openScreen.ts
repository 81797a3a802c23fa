import { router } from 'expo-router';

import { getScopePath } from '@/lib/scopes/scopePath';
import type { Scope } from '@/types/scope';

export function openScope(scope: Scope): void {
  router.navigate(getScopePath(scope));
}

export function returnToWorkspaces(): void {
  router.dismissTo('/workspaces');
}
