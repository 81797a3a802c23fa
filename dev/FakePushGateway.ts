import type { PushGateway } from '@/services/gateways/pushGateway';

export class FakePushGateway implements PushGateway {
  shouldFailRegistration = false;
  private readonly handlers = new Set<() => void>();

  async register(): Promise<string> {
    if (this.shouldFailRegistration) throw new Error('register failed: shouldFailRegistration is true');
    return 'fake-device-token';
  }

  onMessage(handler: () => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(): void {
    this.handlers.forEach((handler) => handler());
  }
}
