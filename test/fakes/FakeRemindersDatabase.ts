import { RemindersError } from '@/services/gateways/remindersGateway';
import type { ReminderList } from '@/types/reminderList';
import { type Task, type TaskFields, taskSchema } from '@/types/task';

import { advanceRecurrence } from './advanceRecurrence';

/** EventKit's data rules, without permission, latency or faults. Calling a write method acts as another app. */
export class FakeRemindersDatabase {
  lists: ReminderList[] = [];
  /** EventKit does not report which lists are shared, but it refuses to move a task into or out of one. */
  sharedListIds: string[] = [];
  tasksById = new Map<string, Task>();
  createdIdCount = 0;

  constructor(
    private readonly getNow: () => number,
    private readonly onChange: () => void,
  ) {}

  createTask(fields: TaskFields): Task {
    return this.saveTask({ ...fields, id: this.createId(), completed: false, completedAt: null });
  }

  updateTask(taskId: string, changes: Partial<TaskFields>): Task {
    const task = this.getWritableTask(taskId);
    const source = this.getWritableList(task.listId);
    const destination = this.getWritableList(changes.listId ?? task.listId);
    if (source !== destination && [source, destination].some(({ id }) => this.sharedListIds.includes(id))) {
      throw new RemindersError('moveUnsupported', `List ${source.id} or ${destination.id} is shared`);
    }
    const id = source.accountName === destination.accountName ? taskId : this.createId();
    return this.saveTask({ ...task, ...changes, id }, taskId);
  }

  completeTask(taskId: string, expectedDueAt?: string | null): Task {
    const task = this.getWritableTask(taskId);
    const isOtherOccurrence = task.recurrence && expectedDueAt !== undefined && task.dueAt !== expectedDueAt;
    if (task.completed || isOtherOccurrence) return task;

    const completedTask = { ...task, completed: true, completedAt: this.getNow() };
    const nextOccurrence = advanceRecurrence(task);
    if (nextOccurrence === null) return this.saveTask(completedTask);
    this.saveTask({ ...completedTask, id: this.createId(), recurrence: null });
    return this.saveTask({ ...task, ...nextOccurrence });
  }

  reopenTask({ id, title, listId, dueAt, hasTime, recurrence }: Task): Task {
    const task = this.getWritableTask(id);
    if (task.completed) return this.saveTask({ ...task, completed: false, completedAt: null });
    if (!recurrence || task.dueAt === dueAt) return task;

    const copies = [...this.tasksById.values()].filter(
      (copy) => copy.completed && copy.listId === listId && copy.title === title && copy.dueAt === dueAt,
    );
    if (copies.length === 1) this.tasksById.delete(copies[0].id);
    return this.saveTask({ ...task, dueAt, hasTime, recurrence });
  }

  deleteTask(taskId: string): void {
    this.tasksById.delete(this.getWritableTask(taskId).id);
    this.onChange();
  }

  /** Validates and stores `values` in place of the task with `previousId`. */
  private saveTask(values: Omit<Task, 'lastModified'>, previousId = values.id): Task {
    this.getWritableList(values.listId);
    const { data: task } = taskSchema.safeParse({ ...values, lastModified: this.getNow() });
    if (!task || (task.recurrence !== null && task.dueAt === null)) {
      throw new RemindersError('invalidFields', `Invalid task: ${JSON.stringify(values)}`);
    }
    if (previousId !== task.id) this.tasksById.delete(previousId);
    this.tasksById.set(task.id, task);
    this.onChange();
    return task;
  }

  private getWritableTask(taskId: string): Task {
    const task = this.tasksById.get(taskId);
    if (!task) throw new RemindersError('taskNotFound', `No task has id ${taskId}`);
    this.getWritableList(task.listId);
    return task;
  }

  private getWritableList(listId: string): ReminderList {
    const list = this.lists.find(({ id }) => id === listId);
    if (!list) throw new RemindersError('listNotFound', `No list has id ${listId}`);
    if (!list.isWritable) throw new RemindersError('listReadOnly', `List ${listId} is read-only`);
    return list;
  }

  private createId(): string {
    this.createdIdCount += 1;
    return `eventkit-${this.createdIdCount}`;
  }
}
