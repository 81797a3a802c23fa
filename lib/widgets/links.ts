import { getScopePath } from '@/lib/scopes/scopePath';
import type { Scope } from '@/types/scope';

const URL_ORIGIN = 'foremost://';
export const ROOT_URL = `${URL_ORIGIN}/`;

export function getScopeUrl(scope: Scope): string {
  return URL_ORIGIN + getScopePath(scope);
}

export function getTaskUrl(taskId: string): string {
  return `${ROOT_URL}task?taskId=${encodeURIComponent(taskId)}`;
}
