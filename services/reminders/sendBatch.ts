import isEmpty from 'lodash/isEmpty';

import { resolveConflicts } from '@/lib/writes/conflicts';
import type { WriteResult, WriteSuccess } from '@/lib/writes/writeResults';
import { getRemindersErrorCode, RemindersError } from '@/services/gateways/remindersGateway';
import type { AppStore } from '@/stores/appStore';
import type { PendingWrite } from '@/types/pendingWrite';
import { type Task, type TaskFields, taskFieldsSchema } from '@/types/task';

import { type RemindersClient, RemindersTimeoutError } from './remindersClient';
import { createResultFinder } from './resultFinder';
import { UNSAVED_ATTEMPT_FAILURE, WRITE_FAILURES } from './writeFailures';

type WriteResponse = Omit<WriteSuccess, 'status' | 'write'>;

function createWriteSender(store: AppStore, client: RemindersClient) {
  const findEarlierResult = createResultFinder(store, client);

  async function sendCreate(write: PendingWrite): Promise<Task> {
    const fields = taskFieldsSchema.parse(write.operation.task);
    return (await findEarlierResult(write)) ?? client.runCall((gateway) => gateway.create(fields));
  }

  async function sendUpdate(write: PendingWrite, editedFields: Partial<TaskFields>): Promise<WriteResponse> {
    const { task } = write.operation;
    const [foundTask] = await client.runCall((gateway) => gateway.getTasksByIds([task.id]));
    const currentTask = foundTask ?? (await findEarlierResult(write));
    if (!currentTask) throw new RemindersError('taskNotFound', `No task has id ${task.id}`);

    const edit = { task, changes: editedFields, editedAt: write.createdAt };
    const { changes, isOverridden } = resolveConflicts(edit, currentTask);
    const savedTask = isEmpty(changes)
      ? currentTask
      : await client.runCall((gateway) => gateway.update(currentTask.id, changes));
    return { savedTask, isOverridden, previousLastModified: currentTask.lastModified };
  }

  async function sendDelete(task: Task): Promise<void> {
    try {
      await client.runCall((gateway) => gateway.delete(task.id));
    } catch (error) {
      if (getRemindersErrorCode(error) !== 'taskNotFound') throw error;
    }
  }

  return async function sendWrite(write: PendingWrite): Promise<WriteResponse> {
    const { operation } = write;
    const { task } = operation;
    switch (operation.kind) {
      case 'create':
        return { savedTask: await sendCreate(write) };
      case 'update':
        return sendUpdate(write, operation.changes);
      case 'complete':
        return { savedTask: await client.runCall((gateway) => gateway.complete(task.id, task.dueAt)) };
      case 'reopen':
        return { savedTask: await client.runCall((gateway) => gateway.reopen(task)) };
      case 'delete':
        await sendDelete(task);
        return { savedTask: null };
    }
  };
}

/**
 * Sends the writes in order and returns one result for each. A timeout skips the rest, so that it is reported
 * at once. A create is not sent unless `isAttemptSaved`, because a relaunch would then create the task again.
 */
export async function sendBatch(
  store: AppStore,
  client: RemindersClient,
  { writes, isAttemptSaved }: { writes: PendingWrite[]; isAttemptSaved: boolean },
): Promise<WriteResult[]> {
  const sendWrite = createWriteSender(store, client);
  const results: WriteResult[] = [];
  let hasTimedOut = false;
  for (const write of writes) {
    if (hasTimedOut) {
      results.push({ status: 'skipped', write });
    } else if (write.operation.kind === 'create' && !isAttemptSaved) {
      results.push({ status: 'failed', write, failure: UNSAVED_ATTEMPT_FAILURE, mayHaveCommitted: false });
    } else {
      try {
        results.push({ status: 'succeeded', write, ...(await sendWrite(write)) });
      } catch (error) {
        const code = getRemindersErrorCode(error);
        results.push({
          status: 'failed',
          write,
          failure: WRITE_FAILURES[code],
          mayHaveCommitted: code === 'unavailable',
        });
        hasTimedOut = error instanceof RemindersTimeoutError;
      }
    }
  }
  return results;
}
