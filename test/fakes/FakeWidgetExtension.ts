import * as bundleEntry from '@/lib/widgets/bundleEntry';
import { DEADLINES_FILE_NAME, getScopeFileName, INDEX_FILE_NAME } from '@/lib/widgets/snapshotFile';
import type { DeviceGateway } from '@/services/gateways/deviceGateway';
import type { WidgetActionFile } from '@/types/widgetAction';
import type {
  ActivityContent,
  DeadlinesContent,
  ScopeContent,
  WidgetButton,
  WidgetTimeline,
} from '@/types/widgetContent';
import type { WidgetScript } from '@/types/widgetScript';
import type { SnapshotIndex } from '@/types/widgetSnapshot';

import type { FakeWidgetGateway } from './FakeWidgetGateway';

const script: WidgetScript = bundleEntry;

interface ExtensionGateways {
  widget: FakeWidgetGateway;
  device: Pick<DeviceGateway, 'getNow' | 'createId'>;
}

/** Does the Swift side's work: it reads the files, calls the real script and writes one file per tap. */
export class FakeWidgetExtension {
  constructor(private readonly gateways: ExtensionGateways) {}

  getScopes(): SnapshotIndex['scopes'] {
    const indexText = this.gateways.widget.snapshotFiles.get(INDEX_FILE_NAME);
    return indexText ? JSON.parse(indexText).scopes : [];
  }

  getScopeTimeline(scopeId = 'today'): WidgetTimeline<ScopeContent> {
    return this.callScript('buildScopeTimeline', getScopeFileName(scopeId));
  }

  getScopeContent(scopeId?: string): ScopeContent {
    return this.getScopeTimeline(scopeId).entries[0].content;
  }

  getDeadlinesTimeline(): WidgetTimeline<DeadlinesContent> {
    return this.callScript('buildDeadlinesTimeline', DEADLINES_FILE_NAME);
  }

  getDeadlinesContent(): DeadlinesContent {
    return this.getDeadlinesTimeline().entries[0].content;
  }

  getActivityTimeline(scopeId = 'today'): WidgetTimeline<ActivityContent> {
    return this.callScript('buildActivityTimeline', getScopeFileName(scopeId));
  }

  tapButton({ kind, payload }: WidgetButton, source: WidgetActionFile['source'] = 'widget'): void {
    const { widget, device } = this.gateways;
    widget.writeActionFile({ id: device.createId(), kind, payload, source, createdAt: device.getNow() });
  }

  private callScript<Content>(functionName: keyof WidgetScript, fileName: string): WidgetTimeline<Content> {
    const { widget, device } = this.gateways;
    const snapshotJson = widget.snapshotFiles.get(fileName) ?? '';
    const actionFilesJson = JSON.stringify([...widget.actionFiles.values()]);
    return JSON.parse(script[functionName](snapshotJson, actionFilesJson, device.getNow()));
  }
}
