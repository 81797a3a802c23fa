import type { Scope } from '@/types/scope';

export const DEFAULT_PRIORITY_COUNT = 3;

/** Returns a scope whose `updatedAt` is 0, so that any edited version from another device replaces it. */
export function createScope(fields: Pick<Scope, 'id' | 'kind' | 'name' | 'createdAt'>): Scope {
  return {
    ...fields,
    description: null,
    k: DEFAULT_PRIORITY_COUNT,
    choiceCount: 2,
    listIds: [],
    listLabels: {},
    includesAllLists: fields.kind !== 'workspace',
    includesOverdue: true,
    deleted: false,
    updatedAt: 0,
    updatedBy: '',
  };
}
