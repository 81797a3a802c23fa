import { RemindersError, type RemindersGateway } from '@/services/gateways/remindersGateway';

export const CALL_TIMEOUT_MS = 15_000;

export class RemindersTimeoutError extends RemindersError {
  constructor() {
    super('unavailable', `The reminders store did not respond within ${CALL_TIMEOUT_MS} ms`);
  }
}

/** Runs gateway calls with a timeout until it is stopped. */
export class RemindersClient {
  isStopped = false;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(private readonly gateway: RemindersGateway) {}

  async runCall<Result>(call: (gateway: RemindersGateway) => Promise<Result>): Promise<Result> {
    if (this.isStopped) throw new RemindersError('unavailable', 'The reminders client is stopped');
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new RemindersTimeoutError()), CALL_TIMEOUT_MS);
      this.timers.add(timer);
      call(this.gateway)
        .then(resolve, reject)
        .finally(() => {
          clearTimeout(timer);
          this.timers.delete(timer);
        });
    });
  }

  stop(): void {
    this.isStopped = true;
    this.timers.forEach((timer) => clearTimeout(timer));
  }
}
