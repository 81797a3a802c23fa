import type { Scope } from '@/types/scope';

export function getScopePath({ id, kind }: Pick<Scope, 'id' | 'kind'>): string {
  if (kind === 'workspace') return `/workspaces/${encodeURIComponent(id)}`;
  return kind === 'today' ? '/' : '/tomorrow';
}
