import isEqual from 'lodash/isEqual';

import { DEADLINES_FILE_NAME, getScopeFileName, INDEX_FILE_NAME } from '@/lib/widgets/snapshotFile';
import type { WidgetGateway } from '@/services/gateways/widgetGateway';
import type { AppState } from '@/stores/appStore';
import { selectScopes } from '@/stores/selectors/scopes';
import type { SnapshotIndex } from '@/types/widgetSnapshot';

import { createDeadlinesSnapshot, createScopeSnapshot, haveSnapshotInputsChanged } from './snapshots';

interface ActionIds {
  /** The actions that the widgets must not replay over the published state. */
  includedIds: string[];
  /** The actions that the app must not apply again after a relaunch. */
  savedIds: string[];
}

/** Returns a builder by file name. Each file is built just before its write, so the UI can run between two. */
function getFileBuilders(state: AppState, { includedIds, savedIds }: ActionIds): Map<string, () => unknown> {
  const scopes = selectScopes(state).map(({ id, name }) => ({ id, name }));
  const index: SnapshotIndex = { scopes, appliedActionIds: savedIds };
  const builders = new Map<string, () => unknown>([[INDEX_FILE_NAME, () => index]]);
  for (const { id } of scopes) {
    builders.set(getScopeFileName(id), () => createScopeSnapshot(state, id, includedIds));
  }
  return builders.set(DEADLINES_FILE_NAME, () => createDeadlinesSnapshot(state, includedIds));
}

/** Returns a function that writes the files that changed, removes obsolete ones and reloads the widgets. */
export function createSnapshotPublisher(gateway: WidgetGateway, isStopped: () => boolean) {
  const textsByFileName = new Map<string, string>();
  let published: { state: AppState; actionIds: ActionIds } | null = null;
  let needsReload = false;

  return async function publishSnapshots(state: AppState, actionIds: ActionIds): Promise<void> {
    const isUnchanged =
      published &&
      !haveSnapshotInputsChanged(state, published.state) &&
      isEqual(actionIds, published.actionIds);
    if (isUnchanged || isStopped()) return;
    published = null;

    const builders = getFileBuilders(state, actionIds);
    const obsoleteFileNames = (await gateway.listSnapshotFiles()).filter(
      (fileName) => !builders.has(fileName),
    );
    for (const [fileName, buildFile] of builders) {
      if (isStopped()) return;
      const text = JSON.stringify(buildFile());
      if (text === textsByFileName.get(fileName)) continue;
      needsReload = true;
      await gateway.writeSnapshotFile(fileName, text);
      textsByFileName.set(fileName, text);
    }
    for (const fileName of obsoleteFileNames) {
      if (isStopped()) return;
      needsReload = true;
      textsByFileName.delete(fileName);
      await gateway.deleteSnapshotFile(fileName);
    }

    if (needsReload && !isStopped()) await gateway.reloadTimelines();
    needsReload = false;
    published = { state, actionIds };
  };
}
