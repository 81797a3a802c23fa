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

test.describe('render error', () => {
  test.use({ allowsPageErrors: true });

  test('error screen', async ({ app, page }) => {
    await app.openScenario('ranked');
    await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    // Tomorrow formats its date while it renders.
    await page.getByRole('tab', { name: 'Tomorrow' }).evaluate((tab: HTMLElement) => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
      tab.click();
    });
    await page.getByText('Something went wrong').waitFor();
    await app.captureScreen('error');
  });
});
