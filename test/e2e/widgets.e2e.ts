import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('the app shows the #1 that was chosen in a widget', async ({ app, page }) => {
  const widget = page.getByTestId('medium-widget');
  await app.openScenario('unranked');
  await app.runDevAction('Widget simulator');

  for (let remainingCount = 7; remainingCount > 0; remainingCount -= 1) {
    await expect(widget).toContainText(`${remainingCount} left`);
    await widget
      .getByRole('button', { name: /^Choose/ })
      .last()
      .click();
  }
  const title = await widget.getByRole('link').innerText();
  await app.pressButton('Open app');

  await expect(page.getByTestId('top-task')).toContainText(title);
});

test('a title in a widget opens that task', async ({ app, page }) => {
  const link = page.getByTestId('small-widget').getByRole('link');
  await app.openScenario('ranked');
  await app.runDevAction('Widget simulator');
  const title = await link.innerText();

  await link.click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
});
