import { reuseArray } from '@/lib/collections';
import type { Comparison } from '@/types/comparison';
import type { DayMembership } from '@/types/dayMembership';
import type { TaskOperation } from '@/types/pendingWrite';

import type { AppStore } from './appStore';
import type { RecordTables } from './recordTables';
import { getNextVersion } from './selectors/timestamps';
import type { UndoEntry } from './slices/historySlice';

/** Replaces task ids in every record, after the reminders store assigned the tasks other ids. */
export function remapTaskIds(store: AppStore, newIdsByOldId: Map<string, string>): void {
  const version = getNextVersion(store);

  function remapId(taskId: string): string {
    return newIdsByOldId.get(taskId) ?? taskId;
  }

  function remapTask<Item extends { id: string }>(task: Item): Item {
    return newIdsByOldId.has(task.id) ? { ...task, id: remapId(task.id) } : task;
  }

  function remapOperation(operation: TaskOperation): TaskOperation {
    return { ...operation, task: remapTask(operation.task) };
  }

  function remapComparison(comparison: Comparison): Comparison {
    const { winnerId, loserId } = comparison;
    if (!newIdsByOldId.has(winnerId) && !newIdsByOldId.has(loserId)) return comparison;
    return { ...comparison, ...version, winnerId: remapId(winnerId), loserId: remapId(loserId) };
  }

  function remapMembership(membership: DayMembership): DayMembership {
    if (!newIdsByOldId.has(membership.taskId)) return membership;
    return { ...membership, ...version, taskId: remapId(membership.taskId) };
  }

  function remapTables({ comparisons, dayMemberships, scopes, reviews }: RecordTables): RecordTables {
    return {
      scopes,
      reviews,
      comparisons: reuseArray(comparisons, comparisons.map(remapComparison)),
      dayMemberships: reuseArray(dayMemberships, dayMemberships.map(remapMembership)),
    };
  }

  function remapEntry(entry: UndoEntry): UndoEntry {
    const { records, expectedRecords, operations } = entry.inversePayload;
    return {
      ...entry,
      inversePayload: {
        records: remapTables(records),
        expectedRecords: remapTables(expectedRecords),
        operations: operations.map(remapOperation),
      },
    };
  }

  store.setState((state) => {
    const aliases = [...state.taskIdAliases].map(
      ([formerId, currentId]) => [formerId, remapId(currentId)] as const,
    );
    return {
      ...remapTables(state),
      fetchedTasks: state.fetchedTasks.map(remapTask),
      finishedTasks: state.finishedTasks.map(remapTask),
      pendingWrites: state.pendingWrites.map((write) => ({
        ...write,
        operation: remapOperation(write.operation),
      })),
      widgetCompletedTaskIds: state.widgetCompletedTaskIds.map(remapId),
      undoStack: state.undoStack.map(remapEntry),
      redoStack: state.redoStack.map(remapEntry),
      taskIdAliases: new Map([...aliases, ...newIdsByOldId]),
    };
  });
}
