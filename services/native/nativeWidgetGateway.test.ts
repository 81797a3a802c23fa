import { widgetStorageModule } from '@/modules/widgets';

import { nativeWidgetGateway } from './nativeWidgetGateway';

jest.mock('@/modules/widgets', () => {
  const { NativeModule } = jest.requireActual('expo');
  return { widgetStorageModule: new NativeModule() };
});

test('notifies the subscriber when an intent in the app writes an action', () => {
  const onAction = jest.fn();
  nativeWidgetGateway.subscribeToActions(onAction);

  widgetStorageModule.emit('onWidgetAction');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('does not notify after unsubscribing', () => {
  const onAction = jest.fn();
  const unsubscribe = nativeWidgetGateway.subscribeToActions(onAction);

  unsubscribe();
  widgetStorageModule.emit('onWidgetAction');

  expect(onAction).not.toHaveBeenCalled();
});
