import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function captureEveryPage(app: AppDriver, name: string): Promise<void> {
  await app.runDevAction('Widget simulator');
  await app.captureScreen(`widgets-${name}-home`);
  await app.pressButton('Large');
  await app.captureScreen(`widgets-${name}-large`);
  await app.pressButton('Lock Screen');
  await app.captureScreen(`widgets-${name}-lock`);
}

for (const scenario of ['unranked', 'confirmed', 'ranked'] as const) {
  test(`widgets and live activity of the ${scenario} scenario`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.pressButton('Start focus session');
    await captureEveryPage(app, scenario);
  });
}

for (const scenario of ['empty', 'denied'] as const) {
  test(`widgets of the ${scenario} scenario`, async ({ app }) => {
    await app.openScenario(scenario);
    await app.runDevAction('Widget simulator');
    await app.captureScreen(`widgets-${scenario}-home`);
  });
}

test('widgets during the undo interval', async ({ app, page }) => {
  await app.openScenario('ranked');
  await app.runDevAction('Widget simulator');
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await page
    .getByTestId('medium-widget')
    .getByRole('button', { name: /^Complete/ })
    .click();
  await app.captureScreen('widgets-undo-home');
});
