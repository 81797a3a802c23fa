import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

test('settings', async ({ app }) => {
  await app.openScenario('stale', '/settings');
  await app.captureScreen('settings', ALL_DEVICES);
});

test('Priority Health with findings', async ({ app }) => {
  await app.openScenario('stale', '/settings/health');
  await app.captureScreen('health-findings', ['phone', 'smallPhone']);
  await app.pressButton('Fix Pay the water bill');
  await app.captureScreen('health-fixed');
});

test('Priority Health with a cycle', async ({ app, page }) => {
  await app.openScenario('cycle', '/settings/health');
  await page.getByText('Conflicting answers').waitFor();
  await app.captureScreen('health-cycle');
});

test('Priority Health without findings', async ({ app }) => {
  await app.openScenario('ranked', '/settings/health');
  await app.captureScreen('health-clean');
});

test('troubleshooter with passing checks', async ({ app }) => {
  await app.openScenario('ranked', '/settings/troubleshooter');
  await app.captureScreen('troubleshooter');
  await app.pressButton(/Where are you stuck/);
  await app.captureScreen('troubleshooter-scope-menu');
  await app.pressMenuItem('Cancel');
  await app.scrollToEnd();
  await app.captureScreen('troubleshooter-task-help');
  await app.pressButton('Reset comparisons');
  await app.captureScreen('troubleshooter-reset');
});

test('troubleshooter with failing checks', async ({ app }) => {
  await app.openScenario('failing', '/settings/troubleshooter');
  await app.runDevAction('Sign out of iCloud');
  await app.pressButton(/Where are you stuck/);
  await app.pressMenuItem('House move');
  await app.captureScreen('troubleshooter-failures', ['phone', 'smallPhone']);
});

test('widget guide', async ({ app, page }) => {
  await app.openScenario('ranked', '/settings/widgets');
  await app.captureScreen('widget-guide', ['phone', 'smallPhone']);
  await page.getByText('Stay on one task').scrollIntoViewIfNeeded();
  await app.captureScreen('widget-guide-tips');
});
