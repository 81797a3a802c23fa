import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('keeps the choices in position from the first answer until after #1 is confirmed', async ({
  app,
  page,
}) => {
  await app.openScenario('unranked');
  const lastChoice = page.getByTestId('choice').last();
  const initialBox = await lastChoice.boundingBox();

  while (!(await page.getByTestId('top-task').isVisible())) {
    await app.pressFirstChoice();
    expect(await lastChoice.boundingBox()).toEqual(initialBox);
  }
});
