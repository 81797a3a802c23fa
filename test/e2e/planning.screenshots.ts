import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

test('Plan Today', async ({ app, page }) => {
  await app.openScenario('unranked', '/plan?day=today');
  await app.pressButton(/^Clients/);
  await page.getByRole('checkbox', { name: 'Chase the December invoice' }).click();
  await page.getByRole('checkbox', { name: 'Admin' }).click();
  await app.captureScreen('plan-today', ALL_DEVICES);
});

test('Plan Tomorrow', async ({ app, page }) => {
  await app.openScenario('ranked', '/plan?day=tomorrow');
  await app.captureScreen('plan-tomorrow');
  await app.pressButton(/^Unfinished today/);
  await page.getByRole('checkbox', { name: 'Book the dentist' }).click();
  await app.captureScreen('plan-unfinished');
});

test('Plan with 5,000 tasks', async ({ app }) => {
  await app.openScenario('huge');
  await app.pressButton('Plan');
  await app.pressButton(/^Birthdays/);
  await app.captureScreen('plan-huge');
});

test('Plan without tasks', async ({ app }) => {
  await app.openScenario('empty', '/plan?day=today');
  await app.captureScreen('plan-empty');
  await app.openScenario('no-lists', '/plan?day=today');
  await app.captureScreen('plan-no-lists');
});
