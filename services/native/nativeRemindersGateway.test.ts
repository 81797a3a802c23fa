import { remindersModule } from '@/modules/reminders';
import { REMINDERS_ERROR_CODES } from '@/services/gateways/remindersGateway';
import nativeRecords from '@/test/fixtures/reminders/nativeRecords.json';
import { reminderListSchema } from '@/types/reminderList';
import { taskSchema } from '@/types/task';

import { nativeRemindersGateway } from './nativeRemindersGateway';

jest.mock('@/modules/reminders', () => ({
  remindersModule: {
    getLists: jest.fn(),
    getTasks: jest.fn(),
    updateTask: jest.fn(),
    deleteTask: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(remindersModule);

// RecordsTests.swift checks that Swift encodes exactly this fixture.
describe('the native records fixture', () => {
  test('yields valid tasks', async () => {
    nativeModule.getTasks.mockResolvedValue(JSON.stringify(nativeRecords.tasks));

    expect(await nativeRemindersGateway.getTasks(['list-1'])).toEqual(
      taskSchema.array().parse(nativeRecords.tasks),
    );
  });

  test('yields valid lists', async () => {
    nativeModule.getLists.mockResolvedValue(JSON.stringify(nativeRecords.lists));

    expect(await nativeRemindersGateway.getLists()).toEqual(
      reminderListSchema.array().parse(nativeRecords.lists),
    );
  });

  test('has the gateway’s error codes', () => {
    expect(nativeRecords.errorCodes).toEqual(REMINDERS_ERROR_CODES);
  });
});

test('sends a cleared field as null and omits an unchanged one', async () => {
  nativeModule.updateTask.mockResolvedValue(JSON.stringify(nativeRecords.tasks[0]));

  await nativeRemindersGateway.update('task-1', { notes: null, title: undefined });

  expect(nativeModule.updateTask).toHaveBeenCalledWith('task-1', '{"notes":null}');
});

test.each([
  ['listReadOnly', 'listReadOnly'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('maps the native error code %s to %s', async (nativeCode, code) => {
  nativeModule.deleteTask.mockRejectedValue(Object.assign(new Error('Failed'), { code: nativeCode }));

  await expect(nativeRemindersGateway.delete('task-1')).rejects.toMatchObject({
    name: 'RemindersError',
    code,
  });
});

test('removes its change listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  nativeModule.addListener.mockReturnValue(subscription);
  const unsubscribe = nativeRemindersGateway.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
