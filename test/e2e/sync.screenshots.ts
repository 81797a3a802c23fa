import { test } from './support/fixtures';

const DEV_ACTIONS_BY_STATUS = {
  received: 'Receive a workspace from an iPad',
  unavailable: 'Sign out of iCloud',
  full: 'Exceed the iCloud quota',
  paused: 'Change the iCloud account',
  newer: 'Receive a newer format',
  unreadable: 'Receive an invalid payload',
};

for (const [status, devAction] of Object.entries(DEV_ACTIONS_BY_STATUS)) {
  test(`sync status: ${status}`, async ({ app }) => {
    await app.openScenario('ranked', '/settings');
    await app.runDevAction(devAction);
    await app.captureScreen(`sync-${status}`, status === 'paused' ? ['phone', 'smallPhone'] : ['phone']);
  });
}

test('account change question', async ({ app }) => {
  await app.openScenario('ranked');
  await app.runDevAction('Change the iCloud account');
  await app.captureScreen('sync-account-question', ['phone', 'smallPhone']);
});

for (const scenario of ['corrupt', 'downgraded', 'unreadable'] as const) {
  test(`storage: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.captureScreen(`storage-${scenario}`);
  });
}

test('storage: failed save', async ({ app, page }) => {
  await app.openScenario('unranked');
  await app.runDevAction('Fail saves');
  await page.getByTestId('choice').first().click();
  await page.getByText('Couldn’t save your latest changes').waitFor();
  await app.captureScreen('storage-save-failed');
});
