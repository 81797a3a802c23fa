import { indexById } from '@/lib/collections';
import { RemindersError, type RemindersGateway } from '@/services/gateways/remindersGateway';
import { buildList } from '@/test/builders';
import type { PermissionStatus } from '@/types/permissionStatus';
import type { ReminderList } from '@/types/reminderList';
import type { Task, TaskFields } from '@/types/task';

import { FakeRemindersDatabase } from './FakeRemindersDatabase';
import { RemindersFaultInjector, type RemindersMethod } from './RemindersFaultInjector';

export interface FakeRemindersState {
  lists: ReminderList[];
  sharedListIds: string[];
  /** Open and completed tasks. */
  tasks: Task[];
  permissionStatus: PermissionStatus;
  /** The user's response to the system's permission prompt. */
  permissionResponse: PermissionStatus;
  createdIdCount: number;
}

/** An in-memory reminders store that behaves like EventKit. */
export class FakeRemindersGateway implements RemindersGateway {
  readonly database: FakeRemindersDatabase;
  readonly faults = new RemindersFaultInjector();
  permissionStatus: PermissionStatus = 'granted';
  permissionResponse: PermissionStatus = 'granted';
  private readonly listeners = new Set<() => void>();

  constructor(state: Partial<FakeRemindersState> = {}, getNow = () => Date.now()) {
    this.database = new FakeRemindersDatabase(getNow, () => this.emitChange());
    this.importState({ lists: [buildList()], ...state });
  }

  /** Returns a JSON-serializable value for `importState` or the constructor. */
  exportState(): FakeRemindersState {
    const { lists, sharedListIds, createdIdCount } = this.database;
    const { permissionStatus, permissionResponse } = this;
    const tasks = this.getAllTasks();
    return { lists, sharedListIds, tasks, permissionStatus, permissionResponse, createdIdCount };
  }

  /** Replaces the given parts of the state without validation, and emits a change event. */
  importState(state: Partial<FakeRemindersState>): void {
    const { database } = this;
    database.lists = state.lists ?? database.lists;
    database.sharedListIds = state.sharedListIds ?? database.sharedListIds;
    database.createdIdCount = state.createdIdCount ?? database.createdIdCount;
    if (state.tasks) database.tasksById = indexById(state.tasks);
    this.permissionStatus = state.permissionStatus ?? this.permissionStatus;
    this.permissionResponse = state.permissionResponse ?? this.permissionResponse;
    this.emitChange();
  }

  /** Adds or replaces a task exactly as given, as a sync from another device does. */
  putTask(task: Task): void {
    this.database.tasksById.set(task.id, task);
    this.emitChange();
  }

  emitChange(): void {
    this.listeners.forEach((listener) => listener());
  }

  findTask(taskId: string): Task | undefined {
    return this.database.tasksById.get(taskId);
  }

  getAllTasks(): Task[] {
    return [...this.database.tasksById.values()];
  }

  getOpenTasks(): Task[] {
    return this.getAllTasks().filter((task) => !task.completed);
  }

  getPermissionStatus(): Promise<PermissionStatus> {
    return this.faults.runCall('getPermissionStatus', () => this.permissionStatus);
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.faults.runCall('requestPermission', () => {
      // iOS shows the prompt only once.
      if (this.permissionStatus === 'undetermined') {
        this.importState({ permissionStatus: this.permissionResponse });
      }
      return this.permissionStatus;
    });
  }

  getLists(): Promise<ReminderList[]> {
    return this.runAuthorizedCall('getLists', () => this.database.lists);
  }

  getTasks(listIds: string[]): Promise<Task[]> {
    return this.runAuthorizedCall('getTasks', () =>
      this.getOpenTasks().filter((task) => listIds.includes(task.listId) && this.isAvailable(task)),
    );
  }

  getTasksByIds(taskIds: string[]): Promise<Task[]> {
    return this.runAuthorizedCall('getTasksByIds', () =>
      taskIds.flatMap((taskId) => this.findTask(taskId) ?? []).filter((task) => this.isAvailable(task)),
    );
  }

  create(fields: TaskFields): Promise<Task> {
    return this.runAuthorizedCall('create', () => this.database.createTask(fields));
  }

  update(taskId: string, changes: Partial<TaskFields>): Promise<Task> {
    return this.runAuthorizedCall('update', () => this.database.updateTask(taskId, changes), taskId);
  }

  complete(taskId: string, expectedDueAt: string | null): Promise<Task> {
    return this.runAuthorizedCall(
      'complete',
      () => this.database.completeTask(taskId, expectedDueAt),
      taskId,
    );
  }

  reopen(task: Task): Promise<Task> {
    return this.runAuthorizedCall('reopen', () => this.database.reopenTask(task), task.id);
  }

  delete(taskId: string): Promise<void> {
    return this.runAuthorizedCall('delete', () => this.database.deleteTask(taskId), taskId);
  }

  subscribe(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  /** A task cannot be read while its list is absent, as when its account is turned off. */
  private isAvailable(task: Task): boolean {
    return this.database.lists.some(({ id }) => id === task.listId);
  }

  private runAuthorizedCall<Result>(method: RemindersMethod, execute: () => Result, taskId?: string) {
    const executeIfGranted = () => {
      if (this.permissionStatus === 'granted') return execute();
      throw new RemindersError('permissionDenied', `permissionStatus is ${this.permissionStatus}`);
    };
    return this.faults.runCall(method, executeIfGranted, taskId);
  }
}
