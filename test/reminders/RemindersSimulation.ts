import sortBy from 'lodash/sortBy';

import { addCalendarDays } from '@/lib/dates/calendarDate';
import { undoChange } from '@/stores/actions/history';
import { completeTasks, createTask, deleteTasks, editTask, moveTasks } from '@/stores/actions/tasks';
import { buildTask, DEFAULT_LIST_ID } from '@/test/builders';
import { READ_METHODS, type RemindersFault, WRITE_METHODS } from '@/test/fakes/RemindersFaultInjector';
import { createRandom, pickRandomItem } from '@/test/random';
import type { Task } from '@/types/task';

import {
  enterForeground,
  getVisibleTasks,
  OTHER_ACCOUNT_LIST_ID,
  relaunchDevice,
  type RemindersDevice,
} from './remindersDevice';

const DURATIONS_MS = [0, 0, 100, 600, 3_000, 11_000, 20_000];
const RECOVERY_ROUND_COUNT = 3;
const RECOVERY_ROUND_MS = 60_000;
const FAULTS: RemindersFault[] = [
  { kind: 'error' },
  { kind: 'errorAfterCommit' },
  { kind: 'hang' },
  { kind: 'hangAfterCommit' },
  { kind: 'emptyResult' },
  { kind: 'delay', delayMs: 2_000 },
  { kind: 'delay', delayMs: 18_000 },
];

/** Returns the fields that do not depend on ids or clocks, in a fixed order. */
export function normalizeTasks(tasks: Task[]) {
  const contents = tasks.map(({ title, notes, listId, dueAt, completed }) => ({
    title,
    notes,
    listId,
    dueAt,
    completed,
  }));
  return sortBy(contents, ['title', 'dueAt']);
}

/** Performs random edits under random faults, and tracks the tasks that a faultless store would hold. */
export class RemindersSimulation {
  /** Each open task has a unique title. */
  expectedTasks: Task[];
  private stepCount = 0;
  private readonly getRandom: () => number;

  constructor(
    public device: RemindersDevice,
    seed: number,
  ) {
    this.expectedTasks = device.reminders.getAllTasks();
    this.getRandom = createRandom(seed);
  }

  async performStep(): Promise<void> {
    this.stepCount += 1;
    if (this.getRandom() < 0.6) this.injectFault();
    if (this.getRandom() < 0.1) this.device.reminders.permissionStatus = 'denied';

    const previousTasks = this.expectedTasks;
    this.performEdit();
    if (this.expectedTasks !== previousTasks && this.getRandom() < 0.3) {
      await this.waitRandomDuration();
      undoChange(this.device.store);
      if (this.device.store.getState().redoStack.length > 0) this.expectedTasks = previousTasks;
    }
    await this.device.services.persistence.flushState();

    const shouldTerminate = this.getRandom() < 0.3;
    if (shouldTerminate) this.device.gateways.storage.stopAfterWrites(this.pickItem([0, 1, 2, 3, 4]));
    await this.waitRandomDuration();
    if (shouldTerminate) this.device = await relaunchDevice(this.device);
    this.device.reminders.importState({ permissionStatus: 'granted' });
  }

  /** Ends the faults and acts as a user who presses Retry. */
  async recoverFromFaults(): Promise<void> {
    const { reminders, services, store } = this.device;
    reminders.faults.clear();
    for (let round = 0; round < RECOVERY_ROUND_COUNT; round += 1) {
      services.reminders.retryWrites(store.getState().pendingWrites.map((write) => write.id));
      await enterForeground(this.device);
      await jest.advanceTimersByTimeAsync(RECOVERY_ROUND_MS);
    }
  }

  private injectFault(): void {
    const methods = this.pickItem([WRITE_METHODS, READ_METHODS, [this.pickItem(READ_METHODS)]]);
    this.device.reminders.faults.add({ ...this.pickItem(FAULTS), methods, callCount: this.pickItem([1, 2]) });
  }

  private performEdit(): void {
    const { store } = this.device;
    const task: Task | undefined = this.pickItem(getVisibleTasks(this.device));
    const kind = this.pickItem(['create', 'create', 'edit', 'move', 'complete', 'delete']);
    if (kind === 'create' || !task) {
      const newTask = buildTask(`Task ${this.stepCount}`);
      createTask(store, 'today', newTask);
      this.expectedTasks = [...this.expectedTasks, newTask];
    } else if (kind === 'edit') {
      const notes = `Notes ${this.stepCount}`;
      editTask(store, task, { notes });
      this.replaceExpectedTask(task, (expected) => [{ ...expected, notes }]);
    } else if (kind === 'move') {
      const listId = task.listId === DEFAULT_LIST_ID ? OTHER_ACCOUNT_LIST_ID : DEFAULT_LIST_ID;
      moveTasks(store, [task.id], listId);
      this.replaceExpectedTask(task, (expected) => [{ ...expected, listId }]);
    } else if (kind === 'complete' || task.recurrence) {
      completeTasks(store, [task.id]);
      this.replaceExpectedTask(task, (expected) => [
        { ...expected, completed: true },
        ...(expected.dueAt ? [{ ...expected, dueAt: addCalendarDays(expected.dueAt, 1) }] : []),
      ]);
    } else {
      deleteTasks(store, [task.id]);
      this.replaceExpectedTask(task, () => []);
    }
  }

  /** Does nothing when the app refused the edit with an error notice, as it does for an unavailable list. */
  private replaceExpectedTask({ title }: Task, getReplacements: (expected: Task) => Task[]): void {
    if (this.device.store.getState().notice?.tone === 'error') return;
    this.expectedTasks = this.expectedTasks.flatMap((task) =>
      task.title === title && !task.completed ? getReplacements(task) : task,
    );
  }

  private waitRandomDuration(): Promise<void> {
    return jest.advanceTimersByTimeAsync(this.pickItem(DURATIONS_MS));
  }

  private pickItem<Item>(items: Item[]): Item {
    return pickRandomItem(items, this.getRandom);
  }
}
