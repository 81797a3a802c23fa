import isEqual from 'lodash/isEqual';

import { createScope } from '@/lib/scopes/defaultScopes';
import { buildListSelection } from '@/lib/scopes/listSelection';
import type { AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { selectScope } from '@/stores/selectors/scopes';
import { getNextVersion } from '@/stores/selectors/timestamps';
import type { Scope } from '@/types/scope';

import { discardReview } from './reviews';

export type WorkspaceFields = Pick<Scope, 'name' | 'description' | 'k' | 'listIds'>;

/** A scope whose fields already have the values keeps its identity, and therefore its version. */
export function updateScope(
  scopes: Scope[],
  scopeId: string,
  getChanges: (scope: Scope) => Partial<Scope>,
): Scope[] {
  return scopes.map((scope) => {
    if (scope.id !== scopeId) return scope;
    const updatedScope = { ...scope, ...getChanges(scope) };
    return isEqual(updatedScope, scope) ? scope : updatedScope;
  });
}

/** Returns the new workspace's id. */
export function createWorkspace(store: AppStore, fields: WorkspaceFields): string {
  const { scopes, lists } = store.getState();
  const createdAt = getNextVersion(store).updatedAt;
  const scope = createScope({ id: store.createId(), kind: 'workspace', name: fields.name, createdAt });
  commitChange(store, {
    actionName: 'Create',
    message: `Created “${fields.name}”`,
    tables: {
      scopes: [...scopes, { ...scope, ...fields, ...buildListSelection(scope, fields.listIds, lists) }],
    },
  });
  return scope.id;
}

export function editWorkspace(store: AppStore, scopeId: string, fields: WorkspaceFields): void {
  const { scopes, lists } = store.getState();
  commitChange(store, {
    actionName: 'Edit',
    message: `Saved “${fields.name}”`,
    tables: {
      scopes: updateScope(scopes, scopeId, (scope) => ({
        ...fields,
        ...buildListSelection(scope, fields.listIds, lists),
      })),
    },
  });
}

export function deleteWorkspace(store: AppStore, scopeId: string): void {
  const state = store.getState();
  const scope = selectScope(state, scopeId);
  if (scope?.kind !== 'workspace') return;
  commitChange(store, {
    actionName: 'Delete',
    message: `Deleted “${scope.name}”`,
    tables: {
      ...discardReview(state, scopeId),
      scopes: updateScope(state.scopes, scopeId, () => ({ deleted: true })),
    },
  });
}

export function setPriorityCount(store: AppStore, scopeId: string, k: number): void {
  commitChange(store, {
    actionName: 'Priority Count',
    message: k === 1 ? 'Ranking only your #1' : `Ranking your top ${k}`,
    tables: { scopes: updateScope(store.getState().scopes, scopeId, () => ({ k })) },
  });
}

/** Shows no toast, because it would cover the fourth choice. */
export function setChoiceCount(store: AppStore, scopeId: string, choiceCount: Scope['choiceCount']): void {
  commitChange(store, {
    actionName: 'Choices',
    tables: { scopes: updateScope(store.getState().scopes, scopeId, () => ({ choiceCount })) },
  });
}
