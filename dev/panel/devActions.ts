import sample from 'lodash/sample';

import type { IconName } from '@/components/ui/Icon';
import { buildRelativeDueDate } from '@/dev/scenarios/sampleTasks';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import type { FakeRemindersDatabase } from '@/test/fakes/FakeRemindersDatabase';
import { WRITE_METHODS } from '@/test/fakes/RemindersFaultInjector';
import type { Task } from '@/types/task';

import { writeRemoteWorkspace } from './remoteWorkspace';

const NEW_TITLES = ['Call the plumber', 'Reply to Priya', 'Water the plants', 'Charge the bike lights'];

interface DevAction {
  label: string;
  icon: IconName;
  run: (gateways: FakeGateways) => void;
}

function addReminder({ reminders: { database } }: FakeGateways): void {
  database.createTask({
    title: sample(NEW_TITLES) ?? '',
    notes: null,
    listId: database.lists[0].id,
    recurrence: null,
    ...buildRelativeDueDate(Date.now(), 0),
  });
}

function createFirstTaskAction(changeTask: (database: FakeRemindersDatabase, task: Task) => void) {
  return ({ reminders }: FakeGateways) => {
    const [task] = reminders.getOpenTasks();
    if (task) changeTask(reminders.database, task);
  };
}

/** Has the same effect as turning off the list's account: its tasks are absent but not deleted. */
function hideErrandsList({ reminders }: FakeGateways): void {
  reminders.importState({ lists: reminders.database.lists.filter(({ id }) => id !== 'errands') });
}

function setCloudAvailable({ cloudSync, device }: FakeGateways, isAvailable: boolean): void {
  cloudSync.isAvailable = isAvailable;
  device.setForeground(true);
}

function clearFaults(gateways: FakeGateways): void {
  gateways.reminders.faults.clear();
  gateways.storage.shouldFailReads = false;
  gateways.storage.shouldFailWrites = false;
  setCloudAvailable(gateways, true);
}

export const DEV_ACTIONS_BY_SECTION: Record<string, DevAction[]> = {
  'As another app': [
    { label: 'Add a reminder', icon: 'plus', run: addReminder },
    {
      label: 'Edit the first reminder',
      icon: 'edit',
      run: createFirstTaskAction((database, { id, title }) =>
        database.updateTask(id, { title: `${title} (edited)` }),
      ),
    },
    {
      label: 'Complete the first reminder',
      icon: 'checkCircle',
      run: createFirstTaskAction((database, { id, dueAt }) => database.completeTask(id, dueAt)),
    },
    {
      label: 'Delete the first reminder',
      icon: 'trash',
      run: createFirstTaskAction((database, { id }) => database.deleteTask(id)),
    },
    { label: 'Hide the Errands list', icon: 'list', run: hideErrandsList },
    {
      label: 'Revoke access',
      icon: 'lock',
      run: ({ reminders }) => reminders.importState({ permissionStatus: 'denied' }),
    },
  ],
  Sync: [
    { label: 'Receive a workspace from an iPad', icon: 'cloud', run: writeRemoteWorkspace },
    {
      label: 'Delete that workspace on the iPad',
      icon: 'trash',
      run: (gateways) => writeRemoteWorkspace(gateways, { deleted: true }),
    },
    { label: 'Send a push', icon: 'inbox', run: ({ push }) => push.emitMessage() },
    { label: 'Sign out of iCloud', icon: 'cloudOff', run: (gateways) => setCloudAvailable(gateways, false) },
    { label: 'Change the iCloud account', icon: 'cloud', run: ({ cloudSync }) => cloudSync.changeAccount() },
    {
      label: 'Exceed the iCloud quota',
      icon: 'warning',
      run: ({ cloudSync }) => cloudSync.emitChange('quotaExceeded'),
    },
    {
      label: 'Receive a newer format',
      icon: 'warning',
      run: ({ cloudSync }) => cloudSync.cloud.setItem('device.ipad', '2:x'),
    },
    {
      label: 'Receive an invalid payload',
      icon: 'warning',
      run: ({ cloudSync }) => cloudSync.cloud.setItem('device.ipad', '1:x'),
    },
  ],
  Faults: [
    {
      label: 'Fail writes to Reminders',
      icon: 'alert',
      run: ({ reminders }) => reminders.faults.add({ kind: 'error', methods: WRITE_METHODS }),
    },
    {
      label: 'Fail saves',
      icon: 'alert',
      run: ({ storage }) => {
        storage.shouldFailWrites = true;
      },
    },
    { label: 'Clear all faults', icon: 'reset', run: clearFaults },
  ],
};
