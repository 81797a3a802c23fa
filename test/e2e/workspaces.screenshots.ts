import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

const LONG_PRESS_MS = 800;

test('workspaces', async ({ app, page }) => {
  await app.openScenario('ranked', '/workspaces');
  await app.captureScreen('workspaces', ALL_DEVICES);
  await page.getByText('Client work').click({ delay: LONG_PRESS_MS });
  await app.captureScreen('workspaces-menu');
  await app.pressMenuItem('Edit workspace');
  await app.captureScreen('workspace-form', ALL_DEVICES);
  await app.pressButton('Delete workspace');
  await app.captureScreen('workspace-delete');
});

test('the first workspace', async ({ app, page }) => {
  await app.openScenario('unranked', '/workspaces');
  await app.captureScreen('workspaces-empty');
  await app.pressButton('New workspace');
  await app.pressButton('Save');
  await app.captureScreen('workspace-form-errors');
  await page.getByLabel('Name').fill('🏡 Renovating the kitchen and the bathroom before the summer');
  await app.pressButton('Save');
  await app.captureScreen('workspace-form-lists-error');
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await app.pressButton('Save');
  await app.captureScreen('workspaces-long-name', ['phone', 'smallPhone']);
});

test('missing lists and workspaces', async ({ app }) => {
  await app.openScenario('no-lists', '/workspaces');
  await app.captureScreen('workspaces-no-lists');
  await app.openScenario('ranked', '/workspace-form?scopeId=unknown');
  await app.captureScreen('workspace-form-not-found');
});

test('workspaces before the first fetch', async ({ app }) => {
  await app.openScenario('hanging', '/workspaces');
  await app.captureScreen('workspaces-loading');
});

test('a workspace deleted on another device during an edit', async ({ app, page }) => {
  await app.openScenario('ranked', '/workspaces');
  await app.runDevAction('Receive a workspace from an iPad');
  await app.pressButton(/From my iPad/);
  await app.pressButton('Edit');
  await app.runDevAction('Delete that workspace on the iPad');
  await page.getByText('This workspace was deleted on another device').waitFor();
  await app.captureScreen('workspace-form-deleted');
});
