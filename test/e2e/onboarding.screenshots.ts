import { ALL_DEVICES } from './support/AppDriver';
import { test } from './support/fixtures';

test('onboarding', async ({ app }) => {
  await app.openScenario('onboarding');
  await app.captureScreen('onboarding', ALL_DEVICES);
});

test('blocked', async ({ app }) => {
  await app.openScenario('denied');
  await app.captureScreen('blocked');
});

test('unknown URL', async ({ app }) => {
  await app.openScenario('ranked', '/unknown');
  await app.captureScreen('not-found');
});
