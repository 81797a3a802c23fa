import { router } from 'expo-router';

import type { Scope } from '@/types/scope';

// `navigate` ignores a second call with the same route, so a double tap opens one sheet.

export function openTask(taskId: string): void {
  router.navigate({ pathname: '/task', params: { taskId } });
}

export function openNewReminder(scopeId: string): void {
  router.navigate({ pathname: '/new-reminder', params: { scopeId } });
}

export function openReschedule(taskIds: string[]): void {
  router.navigate({ pathname: '/reschedule', params: { taskIds: JSON.stringify(taskIds) } });
}

export function openReassess(params: { scopeId?: string; taskId?: string }): void {
  router.navigate({ pathname: '/reassess', params });
}

export function openWhyOnTop(scopeId: string): void {
  router.navigate({ pathname: '/why-on-top', params: { scopeId } });
}

export function openNewWorkspace(): void {
  router.navigate('/workspace-form');
}

/** Opens the sheet that selects the scope's lists: Plan for a day, the form for a workspace. */
export function openScopeEditor({ id, kind }: Pick<Scope, 'id' | 'kind'>): void {
  router.navigate(
    kind === 'workspace'
      ? { pathname: '/workspace-form', params: { scopeId: id } }
      : { pathname: '/plan', params: { day: kind } },
  );
}
