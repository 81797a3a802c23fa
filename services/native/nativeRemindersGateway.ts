import { z } from 'zod';

import { remindersModule } from '@/modules/reminders';
import {
  REMINDERS_ERROR_CODES,
  RemindersError,
  type RemindersGateway,
} from '@/services/gateways/remindersGateway';

const nativeErrorSchema = z.object({ code: z.enum(REMINDERS_ERROR_CODES) });

/** The result is not validated on each call: the Swift and Jest tests check its format against one fixture. */
async function parseResponse<Result>(response: Promise<string>): Promise<Result> {
  try {
    return JSON.parse(await response);
  } catch (error) {
    throw new RemindersError(nativeErrorSchema.safeParse(error).data?.code ?? 'unavailable', String(error));
  }
}

export const nativeRemindersGateway: RemindersGateway = {
  getPermissionStatus: () => parseResponse(remindersModule.getPermissionStatus()),
  requestPermission: () => parseResponse(remindersModule.requestPermission()),
  getLists: () => parseResponse(remindersModule.getLists()),
  getTasks: (listIds) => parseResponse(remindersModule.getTasks(listIds)),
  getTasksByIds: (taskIds) => parseResponse(remindersModule.getTasksByIds(taskIds)),
  create: (fields) => parseResponse(remindersModule.createTask(JSON.stringify(fields))),
  update: (taskId, changes) => parseResponse(remindersModule.updateTask(taskId, JSON.stringify(changes))),
  complete: (taskId, expectedDueAt) => parseResponse(remindersModule.completeTask(taskId, expectedDueAt)),
  reopen: (task) => parseResponse(remindersModule.reopenTask(JSON.stringify(task))),
  async delete(taskId) {
    await parseResponse(remindersModule.deleteTask(taskId));
  },
  subscribe(onChange) {
    const subscription = remindersModule.addListener('onChange', onChange);
    return () => subscription.remove();
  },
};
