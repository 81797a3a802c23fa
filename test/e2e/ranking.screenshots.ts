import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

test('Today before #1 is confirmed', async ({ app }) => {
  await app.openScenario('unranked');
  for (let count = 0; count < 3; count += 1) await app.pressFirstChoice();
  await app.captureScreen('today-comparing', ALL_DEVICES);
});

test('Today with a confirmed #1', async ({ app, page }) => {
  await app.openScenario('confirmed');
  await app.captureScreen('today-confirmed', ALL_DEVICES);
  await app.pressButton('Why it’s on top');
  await app.captureScreen('why-on-top', ALL_DEVICES);
  await app.swipeRow(page.getByTestId('comparison-row').first(), 'left');
  await app.captureScreen('why-on-top-unconfirmed');
});

test('Today with its top 3', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.pressButton('Start focus session');
  await app.pressButton('Complete File the quarterly tax return');
  await app.captureScreen('today-ranked', ALL_DEVICES);
  await app.dragRow(page.getByText('Fix the leaking kitchen tap'), 'left');
  await app.captureScreen('today-swipe');
});

test('menus of the ranking screen', async ({ app }) => {
  await app.openScenario('ranked');
  await app.pressButton('More');
  await app.captureScreen('today-overflow-menu');
  await app.pressMenuItem('Priority count');
  await app.captureScreen('today-priority-count-menu');
  await app.pressMenuItem('Top 3');
  await app.pressButton('Actions for Book the dentist');
  await app.captureScreen('today-task-menu');
});

test('a new task and a review', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.runDevAction('Add a reminder');
  await page.getByText('Leading').waitFor();
  await app.captureScreen('today-new-task');
  await app.pressOverflowItem('Review');
  await app.captureScreen('today-review');
});

test('Reassess', async ({ app }) => {
  await app.openScenario('ranked', '/reassess?scopeId=today&taskId=send-the-revised-proposal');
  await app.captureScreen('reassess');
  await app.pressButton('Choose tasks');
  await app.captureScreen('reassess-choose');
});

test('Reassess with no task', async ({ app }) => {
  await app.openScenario('empty', '/reassess?scopeId=today');
  await app.captureScreen('reassess-no-tasks');
});

test('Reassess with no task chosen', async ({ app, page }) => {
  await app.openScenario('ranked', '/reassess?scopeId=today');
  await page.getByRole('checkbox').click();
  await app.captureScreen('reassess-none-chosen');
});

test('Reassess with a missing list', async ({ app, page }) => {
  await app.openScenario('ranked', '/reassess?scopeId=today');
  await app.runDevAction('Hide the Errands list');
  await page.getByText('Needs cleanup').scrollIntoViewIfNeeded();
  await app.captureScreen('reassess-cleanup');
});

test('bulk select', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.pressOverflowItem('Select');
  for (const index of [2, 3, 5]) await page.getByRole('checkbox').nth(index).click();
  await app.captureScreen('bulk-select', ALL_DEVICES);
  await app.pressButton('Delete');
  await app.captureScreen('bulk-delete');
});

test('a long list with many overdue tasks', async ({ app }) => {
  await app.openScenario('busy');
  await app.captureScreen('today-overdue-offer');
  await app.pressButton('Leave them out');
  await app.pressButton(/four at a time/);
  await app.captureScreen('today-four-choices');
});

test('the Overdue section', async ({ app, page }) => {
  await app.openScenario('ranked', '/plan?day=today');
  await page.getByRole('switch', { name: 'Include overdue tasks' }).click();
  await app.pressButton('Save');
  await app.waitForToastToClose('Today is planned');
  await app.scrollToEnd();
  await app.captureScreen('today-overdue-collapsed');
  await app.pressButton(/^Overdue/);
  await app.scrollToEnd();
  await app.captureScreen('today-overdue-expanded');
});

test('a day with only deferred tasks', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.pressOverflowItem('Select');
  await app.pressButton('Select all');
  await app.pressButton('Reschedule');
  await app.pressButton(/^Later today/);
  await page.getByText('Nothing for right now').waitFor();
  await app.captureScreen('today-all-deferred');
});

test('an empty Tomorrow', async ({ app }) => {
  await app.openScenario('empty', '/tomorrow');
  await app.captureScreen('tomorrow-empty');
});

test('an empty workspace', async ({ app, page }) => {
  await app.openScenario('no-lists', '/workspaces/house-move');
  await page.getByRole('button', { name: 'Choose lists' }).waitFor();
  await app.captureScreen('workspace-empty');
});

test('Tomorrow with a weak #1', async ({ app }) => {
  await app.openScenario('stale', '/tomorrow');
  await app.captureScreen('tomorrow-weak-top-task');
});

test('a finished day', async ({ app }) => {
  await app.openScenario('ranked');
  await app.pressOverflowItem('Select');
  await app.pressButton('Select all');
  await app.pressButton('Complete');
  await app.captureScreen('today-all-done');
});

for (const [name, path] of [
  ['workspace-ranking', '/workspaces/client-work'],
  ['workspace-missing', '/workspaces/unknown'],
]) {
  test(name, async ({ app }) => {
    await app.openScenario('ranked', path);
    await app.captureScreen(name);
  });
}

for (const scenario of ['empty', 'slow', 'failing', 'unavailable'] as const) {
  test(`Today in the ${scenario} scenario`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.captureScreen(`today-${scenario}`);
  });
}
