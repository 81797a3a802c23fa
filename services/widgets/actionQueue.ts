import difference from 'lodash/difference';

import { parseActionFile } from '@/lib/widgets/actionFile';
import { compareOldestFirst, getEffectiveActions } from '@/lib/widgets/pendingActions';
import { INDEX_FILE_NAME, parseAppliedActionIds } from '@/lib/widgets/snapshotFile';
import type { ActionFile, WidgetGateway } from '@/services/gateways/widgetGateway';
import type { PersistenceService } from '@/services/persistence/persistenceService';
import { applyWidgetActions } from '@/stores/actions/widgetActions';
import type { AppStore } from '@/stores/appStore';
import type { PendingWidgetAction } from '@/types/widgetAction';

interface AppliedActions {
  /** The actions that need no further work: applied, undone or obsolete. */
  appliedIds: string[];
  /** `appliedIds`, and the completions that wait for an absent task, which no snapshot contains either. */
  includedIds: string[];
  /** The part of `appliedIds` whose effect is in storage. */
  savedIds: string[];
  /** The invalid files, then the files of `savedIds`, oldest first. */
  fileNames: string[];
}

function getIds(actions: PendingWidgetAction[]): string[] {
  return actions.map(({ id }) => id);
}

function parseFiles(files: ActionFile[]) {
  const validFiles: { name: string; action: PendingWidgetAction }[] = [];
  const invalidFileNames: string[] = [];
  for (const { name, text } of files) {
    const action = parseActionFile(text);
    if (action) validFiles.push({ name, action });
    else invalidFileNames.push(name);
  }
  validFiles.sort((left, right) => compareOldestFirst(left.action, right.action));
  return { validFiles, invalidFileNames };
}

interface ActionQueueDependencies {
  gateway: WidgetGateway;
  persistence: Pick<PersistenceService, 'flushState'>;
  isStopped(): boolean;
}

/** Applies each action file once, however often it is read before its deletion. */
export function createActionQueue(
  store: AppStore,
  { gateway, persistence, isStopped }: ActionQueueDependencies,
) {
  /** Null until the ids that the previous launch saved have been read. */
  let applied: AppliedActions | null = null;

  async function loadAppliedActions(): Promise<AppliedActions> {
    if (applied) return applied;
    const savedIds = parseAppliedActionIds(await gateway.readSnapshotFile(INDEX_FILE_NAME));
    applied = { appliedIds: savedIds, includedIds: savedIds, savedIds, fileNames: [] };
    return applied;
  }

  /** Applies the new actions and waits until the state is saved. */
  async function applyActionFiles(): Promise<AppliedActions> {
    const previous = await loadAppliedActions();
    if (isStopped()) return previous;
    const readAt = store.getNow();
    // A failed read must not prevent publishing. The files remain for the next run.
    const files = await gateway.readActionFiles().catch(() => null);
    if (!files || isStopped()) return previous;

    const { validFiles, invalidFileNames } = parseFiles(files);
    const actions = validFiles.map(({ action }) => action);
    const waiting = applyWidgetActions(store, getEffectiveActions(actions, previous.appliedIds), readAt);
    const includedIds = difference(getIds(actions), getIds(waiting.undoableCompletions));
    const appliedIds = difference(includedIds, getIds(waiting.absentTaskCompletions));

    const isSaved = appliedIds.length === 0 || (await persistence.flushState());
    const savedIds = isSaved ? appliedIds : previous.savedIds;
    const savedFileNames = validFiles
      .filter(({ action }) => savedIds.includes(action.id))
      .map(({ name }) => name);
    applied = { appliedIds, includedIds, savedIds, fileNames: [...invalidFileNames, ...savedFileNames] };
    return applied;
  }

  async function deleteActionFiles({ fileNames }: AppliedActions): Promise<void> {
    for (const fileName of fileNames) {
      if (isStopped()) return;
      await gateway.deleteActionFile(fileName);
    }
  }

  return { applyActionFiles, deleteActionFiles };
}
