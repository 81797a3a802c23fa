import { widgetStorageModule } from '@/modules/widgets';
import type { WidgetGateway } from '@/services/gateways/widgetGateway';

export const nativeWidgetGateway: WidgetGateway = {
  listSnapshotFiles: () => widgetStorageModule.listSnapshotFiles(),
  readSnapshotFile: (name) => widgetStorageModule.readSnapshotFile(name),
  writeSnapshotFile: (name, text) => widgetStorageModule.writeSnapshotFile(name, text),
  deleteSnapshotFile: (name) => widgetStorageModule.deleteSnapshotFile(name),
  reloadTimelines: () => widgetStorageModule.reloadTimelines(),
  readActionFiles: () => widgetStorageModule.readActionFiles(),
  deleteActionFile: (name) => widgetStorageModule.deleteActionFile(name),
  subscribeToActions(onAction) {
    const subscription = widgetStorageModule.addListener('onWidgetAction', () => onAction());
    return () => subscription.remove();
  },
};
