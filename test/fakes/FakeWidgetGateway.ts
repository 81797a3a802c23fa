import type { ActionFile, WidgetGateway } from '@/services/gateways/widgetGateway';
import type { WidgetActionFile } from '@/types/widgetAction';

/** The app group container, in memory. */
export class FakeWidgetGateway implements WidgetGateway {
  /** File text by file name. */
  readonly snapshotFiles = new Map<string, string>();
  readonly actionFiles = new Map<string, string>();
  private readonly reloadListeners = new Set<() => void>();
  private readonly actionListeners = new Set<() => void>();

  async listSnapshotFiles(): Promise<string[]> {
    return [...this.snapshotFiles.keys()];
  }

  async readSnapshotFile(name: string): Promise<string | null> {
    return this.snapshotFiles.get(name) ?? null;
  }

  async writeSnapshotFile(name: string, text: string): Promise<void> {
    this.snapshotFiles.set(name, text);
  }

  async deleteSnapshotFile(name: string): Promise<void> {
    this.snapshotFiles.delete(name);
  }

  async reloadTimelines(): Promise<void> {
    this.reloadListeners.forEach((listener) => listener());
  }

  async readActionFiles(): Promise<ActionFile[]> {
    // Newest first, so that a caller that depends on the order fails.
    return [...this.actionFiles].map(([name, text]) => ({ name, text })).reverse();
  }

  async deleteActionFile(name: string): Promise<void> {
    this.actionFiles.delete(name);
  }

  subscribeToActions(onAction: () => void): () => void {
    this.actionListeners.add(onAction);
    return () => this.actionListeners.delete(onAction);
  }

  subscribeToReloads(onReload: () => void): () => void {
    this.reloadListeners.add(onReload);
    return () => this.reloadListeners.delete(onReload);
  }

  /** Acts as an intent in the widget extension, which cannot notify the app. */
  writeActionFile(action: WidgetActionFile): void {
    this.actionFiles.set(`${action.id}.json`, JSON.stringify(action));
  }

  /** Sends the event that follows a write by an intent in the app's process. */
  emitAction(): void {
    this.actionListeners.forEach((listener) => listener());
  }
}
