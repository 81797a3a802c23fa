import type { Scope } from '@/types/scope';

export const ROOT_URL = 'foremost:///';

export function getScopeUrl({ id, kind }: Scope): string {
  if (kind === 'workspace') return `${ROOT_URL}workspaces/${encodeURIComponent(id)}`;
  return kind === 'today' ? ROOT_URL : `${ROOT_URL}tomorrow`;
}

export function getTaskUrl(taskId: string): string {
  return `${ROOT_URL}task?taskId=${encodeURIComponent(taskId)}`;
}
