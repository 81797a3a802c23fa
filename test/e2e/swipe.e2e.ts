import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const ACTION_NAMES = [
  ['right', 'Complete'],
  ['left', 'Remove'],
] as const;

for (const [direction, actionName] of ACTION_NAMES) {
  test(`a swipe to the ${direction} runs ${actionName} without opening the task`, async ({ app, page }) => {
    await app.openScenario('ranked');

    await app.swipeRow(page.getByText('Book the dentist'), direction);

    await expect(page.getByRole('button', { name: `Undo ${actionName}` })).toBeVisible();
    await expect(page).not.toHaveURL(/\/task/);
  });
}
