import { getDayDate } from '@/lib/scopes/days';
import type { Scope } from '@/types/scope';

import { useAppSelector } from './useAppSelector';

/** Returns the calendar date of a day scope, or null for a workspace. */
export function useScopeDate(scopeKind: Scope['kind']): string | null {
  const now = useAppSelector((state) => state.now);
  return scopeKind === 'workspace' ? null : getDayDate(scopeKind, now);
}
