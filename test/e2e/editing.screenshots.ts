import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

const TASK_PATH = '/task?taskId=file-the-quarterly-tax-return';
const LONG_TITLE = 'Ask the building manager about the 🔑 spare keys, the parking permit and the elevator. '
  .repeat(3)
  .slice(0, 200);

function getReschedulePath(taskIds: string[]): string {
  return `/reschedule?taskIds=${encodeURIComponent(JSON.stringify(taskIds))}`;
}

test('task detail', async ({ app }) => {
  await app.openScenario('ranked', TASK_PATH);
  await app.captureScreen('task', ALL_DEVICES);
  await app.pressButton(/^List/);
  await app.captureScreen('task-list-menu');
  await app.pressMenuItem('Cancel');
  await app.pressButton(/^Repeat/);
  await app.captureScreen('task-repeat-menu');
  await app.pressMenuItem('Cancel');
  await app.pressButton('Delete reminder');
  await app.captureScreen('task-delete');
});

test('task detail while typing', async ({ app, page }) => {
  await app.openScenario('ranked', TASK_PATH);
  await page.getByLabel('Title').fill('');
  await app.captureScreen('task-blank-title');
  await page.getByLabel('Title').fill(LONG_TITLE);
  await app.captureScreen('task-long-title', ['phone', 'smallPhone']);
  await app.runDevAction('Delete the first reminder');
  await page.getByText('Save as new reminder').waitFor();
  await app.captureScreen('task-recover-text');
});

test('task that cannot be edited', async ({ app, page }) => {
  await app.openScenario('ranked', '/task?taskId=read-the-new-travel-policy');
  await app.captureScreen('task-read-only');
  await app.openScenario('ranked', TASK_PATH);
  await app.runDevAction('Delete the first reminder');
  await page.getByText('This reminder was deleted').waitFor();
  await app.captureScreen('task-deleted');
  await app.openScenario('ranked', '/task?taskId=unknown');
  await app.captureScreen('task-not-found');
  await app.openScenario('unavailable', TASK_PATH);
  await app.captureScreen('task-unavailable');
  await app.openScenario('slow', TASK_PATH);
  await app.captureScreen('task-loading');
});

test('task that is already done', async ({ app, page }) => {
  await app.openScenario('ranked', '/task?taskId=book-the-dentist');
  await app.pressButton('Complete reminder');
  await page.getByRole('button', { name: 'Undo Complete' }).waitFor();
  await app.waitUntilSettled();
  await app.openScenario('ranked', '/task?taskId=book-the-dentist');
  await page.getByText('This reminder is already done').waitFor();
  await app.captureScreen('task-completed');
});

for (const [name, scenario, taskId] of [
  ['top-task', 'confirmed', 'file-the-quarterly-tax-return'],
  ['choice', 'unranked', 'file-the-quarterly-tax-return'],
  ['row', 'ranked', 'send-the-revised-proposal'],
] as const) {
  test(`a 200-character title: ${name}`, async ({ app, page }) => {
    await app.openScenario(scenario, `/task?taskId=${taskId}`);
    await page.getByLabel('Title').fill(LONG_TITLE);
    await app.pressButton('Done');
    await app.waitForToastToClose(/^Saved/);
    await app.captureScreen(`long-title-${name}`, ['phone', 'smallPhone']);
  });
}

test('New Reminder', async ({ app, page }) => {
  await app.openScenario('ranked', '/new-reminder?scopeId=today');
  await app.captureScreen('new-reminder', ALL_DEVICES);
  await app.pressButton('Add');
  await app.captureScreen('new-reminder-error');
  await page.getByLabel('Title').fill('Call the plumber');
  await app.pressButton('Cancel');
  await app.captureScreen('new-reminder-discard');
});

test('New Reminder in a workspace', async ({ app }) => {
  await app.openScenario('ranked', '/new-reminder?scopeId=house-move');
  await app.pressButton(/^List/);
  await app.pressMenuItem('Health');
  await app.captureScreen('new-reminder-other-list');
  await app.pressButton(/^Due/);
  await app.captureScreen('new-reminder-due-date');
  await app.openScenario('no-lists', '/workspaces/house-move');
  await app.pressButton('Add reminder');
  await app.captureScreen('new-reminder-no-lists');
});

test('reschedule', async ({ app }) => {
  await app.openScenario('ranked', getReschedulePath(['prepare-the-kickoff-slides']));
  await app.captureScreen('reschedule', ALL_DEVICES);
  await app.pressButton(/^Time/);
  await app.captureScreen('reschedule-time');
  await app.openScenario(
    'ranked',
    getReschedulePath(['take-out-the-recycling', 'file-the-quarterly-tax-return']),
  );
  await app.captureScreen('reschedule-several-repeating');
  await app.openScenario('ranked', getReschedulePath(['read-the-new-travel-policy']));
  await app.captureScreen('reschedule-read-only');
});
