import { getLastAlert, pressAlertButton } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';

import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog({ isOpen = true } = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderInApp(
    <ConfirmDialog
      isOpen={isOpen}
      title="Delete it?"
      message="You can undo this."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  return handlers;
}

test('shows a system alert with a cancel and a destructive button', async () => {
  await renderDialog();

  expect(getLastAlert()).toMatchObject({
    title: 'Delete it?',
    message: 'You can undo this.',
    buttons: [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ],
  });
});

test('shows no alert while closed', async () => {
  await renderDialog({ isOpen: false });

  expect(getLastAlert()).toBeUndefined();
});

test('confirms and closes on the destructive button', async () => {
  const { onConfirm, onClose } = await renderDialog();

  await pressAlertButton('Delete');

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without confirming on Cancel', async () => {
  const { onConfirm, onClose } = await renderDialog();

  await pressAlertButton('Cancel');

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
