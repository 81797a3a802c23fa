import cloneDeep from 'lodash/cloneDeep';

import {
  RemindersError,
  type RemindersErrorCode,
  type RemindersGateway,
} from '@/services/gateways/remindersGateway';

export type RemindersMethod = Exclude<keyof RemindersGateway, 'subscribe'>;

export const READ_METHODS: RemindersMethod[] = ['getLists', 'getTasks', 'getTasksByIds'];
export const WRITE_METHODS: RemindersMethod[] = ['create', 'update', 'complete', 'reopen', 'delete'];

type FaultEffect =
  | { kind: 'error'; code?: RemindersErrorCode }
  | { kind: 'errorAfterCommit' | 'hang' | 'hangAfterCommit' | 'emptyResult' }
  /** The call takes effect at once and responds later, so unequal delays reorder the responses. */
  | { kind: 'delay'; delayMs: number };

export type RemindersFault = FaultEffect & {
  /** Defaults to every read and write method. */
  methods?: RemindersMethod[];
  /** Limits the fault to writes of this task. */
  taskId?: string;
  /** The number of calls affected. Defaults to every call until `clear`. */
  callCount?: number;
};

/** Counts gateway calls and applies the oldest matching fault to each. */
export class RemindersFaultInjector {
  private faults: (RemindersFault & { methods: RemindersMethod[]; callCount: number })[] = [];
  private readonly callCounts = new Map<RemindersMethod, number>();

  add(fault: RemindersFault): void {
    this.faults.push({ methods: [...READ_METHODS, ...WRITE_METHODS], callCount: Infinity, ...fault });
  }

  clear(): void {
    this.faults = [];
  }

  getCallCount(method: RemindersMethod): number {
    return this.callCounts.get(method) ?? 0;
  }

  async runCall<Result>(method: RemindersMethod, execute: () => Result, taskId?: string): Promise<Result> {
    this.callCounts.set(method, this.getCallCount(method) + 1);
    const fault = this.takeFault(method, taskId);
    const message = `Injected fault in ${method}`;
    if (fault?.kind === 'error') throw new RemindersError(fault.code ?? 'unavailable', message);
    if (fault?.kind === 'hang') return new Promise(() => {});

    // The native bridge returns new objects on every call.
    const result = cloneDeep(execute());
    if (fault?.kind === 'errorAfterCommit') throw new RemindersError('unavailable', message);
    if (fault?.kind === 'hangAfterCommit') return new Promise(() => {});
    if (fault?.kind === 'emptyResult' && Array.isArray(result)) result.length = 0;
    if (fault?.kind === 'delay') await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
    return result;
  }

  private takeFault(method: RemindersMethod, taskId?: string): RemindersFault | undefined {
    const fault = this.faults.find(
      (candidate) =>
        candidate.callCount > 0 &&
        candidate.methods.includes(method) &&
        (candidate.taskId === undefined || candidate.taskId === taskId),
    );
    if (fault) fault.callCount -= 1;
    return fault;
  }
}
