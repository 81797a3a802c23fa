import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a new install reaches the first comparison', async ({ app, page }) => {
  await app.openScenario('onboarding');

  await app.pressButton('Continue');

  await expect(page.getByText('Which matters more?')).toBeVisible();
});

test('an edit by another app survives a reload', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.runDevAction('Edit the first reminder');
  await expect(page.getByTestId('top-task')).toContainText('(edited)');

  await page.reload();

  await expect(page.getByTestId('top-task')).toContainText('(edited)');
});

test('the panel starts another scenario', async ({ app, page }) => {
  await app.openScenario('ranked');

  await app.runDevAction('Start a scenario');
  await page.getByRole('radio', { name: 'empty' }).click();

  await expect(page.getByText('No tasks yet')).toBeVisible();
});
