import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

const PROPOSAL = 'Send the revised proposal';
const PORTFOLIO = 'Update the portfolio';
const DENTIST = 'Book the dentist';
const KITCHEN_TAP = 'Fix the leaking kitchen tap';
const SUBSCRIPTION = 'Cancel the unused subscription';
/** The planned tasks, most important first. */
const TITLES = [PROPOSAL, PORTFOLIO, DENTIST, KITCHEN_TAP, SUBSCRIPTION, 'Pick up the prescription'];

async function answerComparison(app: AppDriver, page: Page): Promise<void> {
  const choices = page.getByTestId('choice-title');
  const choiceTitles = await choices.allTextContents();
  const winnerTitle = TITLES.find((title) => choiceTitles.includes(title));
  await choices.filter({ hasText: winnerTitle }).click();
  await app.waitUntilSettled();
}

test('a whole day survives a reload', async ({ app, page }) => {
  const topTaskTitle = page.getByTestId('top-task-title');
  const getCheckbox = (name: string) => page.getByRole('checkbox', { name });
  // A role query skips the rows of the tab that is not focused.
  const getTaskRow = (title: string) =>
    page.getByTestId('task-row').filter({ has: page.getByRole('button', { name: `Complete ${title}` }) });
  await app.openScenario('unranked');

  await test.step('plan', async () => {
    await app.pressButton('Plan');
    await page.getByRole('switch', { name: 'Include overdue tasks' }).click();
    await getCheckbox('Errands').click();
    await app.pressButton(/^Clients/);
    await getCheckbox(PORTFOLIO).click();
    await expect(page.getByText(/^6 tasks, about/)).toBeVisible();
    await app.pressButton('Save');
    await expect(page.getByText('5 comparisons left')).toBeVisible();
  });

  await test.step('rank', async () => {
    for (let count = 1; count < TITLES.length; count += 1) await answerComparison(app, page);
    await expect(topTaskTitle).toHaveText(PROPOSAL);
  });

  await test.step('complete', async () => {
    while (await page.getByTestId('comparison-card').isVisible()) await answerComparison(app, page);
    await app.pressButton(`Complete ${PROPOSAL}`);
    await expect(topTaskTitle).toHaveText(PORTFOLIO);
  });

  await test.step('reschedule', async () => {
    await app.pressButton(`Actions for ${DENTIST}`);
    await app.pressMenuItem('Reschedule');
    await page.getByRole('radio', { name: 'Saturday, January 9' }).click();
    await app.pressButton('Save');
    await expect(page.getByRole('button', { name: 'Undo Schedule' })).toBeVisible();
    await expect(getTaskRow(DENTIST)).toHaveCount(0);
  });

  await test.step('bulk move', async () => {
    await app.pressOverflowItem('Select');
    await getCheckbox(KITCHEN_TAP).click();
    await getCheckbox(SUBSCRIPTION).click();
    await app.pressButton('Move');
    await app.pressMenuItem('Admin');
    await expect(getTaskRow(KITCHEN_TAP)).toContainText('Work: Admin');
    await expect(getTaskRow(SUBSCRIPTION)).toContainText('Work: Admin');
  });

  await test.step('undo', async () => {
    await app.pressButton('Undo Move');
    await expect(getTaskRow(KITCHEN_TAP)).toContainText('Home');
    await expect(getTaskRow(SUBSCRIPTION)).toContainText('Finance');
  });

  await test.step('plan tomorrow', async () => {
    await app.pressTab('Tomorrow');
    await app.pressButton('Plan');
    await app.pressButton(/^Unfinished today/);
    await getCheckbox(KITCHEN_TAP).click();
    await app.pressButton('Save');
    await expect(getTaskRow(KITCHEN_TAP)).toBeAttached();
  });

  await test.step('reload', async () => {
    await app.waitUntilSettled();
    await page.reload();
    await expect(getTaskRow(DENTIST)).toBeAttached();
    await expect(getTaskRow(KITCHEN_TAP)).toContainText('Home');
    await app.pressTab('Today');
    await expect(topTaskTitle).toHaveText(PORTFOLIO);
    await expect(page.getByText(PROPOSAL)).toHaveCount(0);
  });
});
