import { indexById } from '@/lib/collections';
import { listRecords } from '@/lib/sync/syncedTables';
import type { AppState, AppStore } from '@/stores/appStore';
import type { Comparison } from '@/types/comparison';
import type { DayMembership } from '@/types/dayMembership';
import type { VersionedRecord } from '@/types/versionedRecord';

import { COMPLETABLE_TASK_ID } from './randomActions';

const isComparison = (record: VersionedRecord): record is Comparison => 'winnerId' in record;
const isMembership = (record: VersionedRecord): record is DayMembership => 'taskId' in record;

/**
 * The test oracle: the last edit that the user made to each record, on any device. It sees every edit at once,
 * so it does not depend on the merge, on the cloud or on what was purged.
 */
export class EditLog {
  private readonly lastEditsById = new Map<string, VersionedRecord>();
  private readonly cleanedUpIds = new Set<string>();

  recordEdits(store: AppStore, performAction: (store: AppStore) => void): void {
    const previousRecords = new Set(listRecords(store.getState()));
    performAction(store);
    for (const edit of listRecords(store.getState()).filter((record) => !previousRecords.has(record))) {
      const last = this.lastEditsById.get(edit.id) ?? edit;
      const isLast =
        edit.updatedAt === last.updatedAt
          ? edit.updatedBy >= last.updatedBy
          : edit.updatedAt > last.updatedAt;
      if (isLast) this.lastEditsById.set(edit.id, edit);
    }
  }

  /** Notes which comparisons cleanup deletes in `store`, because their tombstones are purged later. */
  observeCleanup(store: AppStore): void {
    store.subscribe(({ comparisons }, previousState) => {
      if (comparisons === previousState.comparisons) return;
      for (const { id, deletedReason } of comparisons) {
        if (deletedReason === 'superseded' || deletedReason === 'cycle') this.cleanedUpIds.add(id);
      }
    });
  }

  /** Returns the last edits that `state` should show and does not. */
  findLostRecords(state: AppState): VersionedRecord[] {
    const recordsById = indexById(listRecords(state));
    return this.lastEdits.filter((edit) => {
      const record = recordsById.get(edit.id);
      const isPresent = record !== undefined && !record.deleted && record.updatedAt >= edit.updatedAt;
      return !edit.deleted && !isPresent && !this.mayBeRemoved(edit);
    });
  }

  /** Returns the active records of `state` whose last edit was a deletion. */
  findResurrectedRecords(state: AppState): VersionedRecord[] {
    return listRecords(state).filter(
      (record) => !record.deleted && this.lastEditsById.get(record.id)?.deleted,
    );
  }

  private get lastEdits(): VersionedRecord[] {
    return [...this.lastEditsById.values()];
  }

  private mayBeRemoved(edit: VersionedRecord): boolean {
    if (isComparison(edit)) {
      const hasExpired = [edit.winnerId, edit.loserId].includes(COMPLETABLE_TASK_ID);
      return hasExpired || (this.cleanedUpIds.has(edit.id) && this.isOverruled(edit));
    }
    if (!isMembership(edit)) return false;
    const isReplaced = this.lastEdits
      .filter(isMembership)
      .some((other) => other !== edit && other.taskId === edit.taskId && other.date >= edit.date);
    return isReplaced || edit.removed || edit.taskId === COMPLETABLE_TASK_ID;
  }

  /** True when a later answer repeats the pair, or later answers lead from its loser to its winner. */
  private isOverruled({ id, winnerId, loserId, createdAt }: Comparison): boolean {
    const laterAnswers = this.lastEdits
      .filter(isComparison)
      .filter((answer) => answer.id !== id && answer.createdAt >= createdAt);
    const beatenIds = new Set([loserId]);
    for (const taskId of beatenIds) {
      laterAnswers
        .filter((answer) => answer.winnerId === taskId)
        .forEach((answer) => beatenIds.add(answer.loserId));
    }
    const isRepeated = laterAnswers.some(
      (answer) => answer.winnerId === winnerId && answer.loserId === loserId,
    );
    return isRepeated || beatenIds.has(winnerId);
  }
}
