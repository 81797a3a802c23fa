import { test } from './support/fixtures';

test('a failed bulk write', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.runDevAction('Fail writes to Reminders');
  await app.pressOverflowItem('Select');
  for (const index of [2, 3, 4, 5]) await page.getByRole('checkbox').nth(index).click();
  await app.pressButton('Complete');
  await page.getByText('Couldn’t complete 4 tasks').waitFor();
  await app.captureScreen('write-failed-bulk', ['phone', 'smallPhone']);
});

test('notes typed for a reminder that another app deleted', async ({ app, page }) => {
  await app.openScenario('ranked', '/task?taskId=file-the-quarterly-tax-return');
  await app.runDevAction('Fail writes to Reminders');
  await page.getByLabel('Notes').fill('Ask Maria about the late fee.\nHer direct line is 555 0142.');
  await app.pressButton('Done');
  await app.runDevAction('Delete the first reminder');
  await page.getByText('No longer in Reminders.').waitFor();
  await app.captureScreen('write-failed-typed-text', ['phone', 'smallPhone']);
  await app.pressButton('Discard');
  await app.captureScreen('write-failed-discard');
});
