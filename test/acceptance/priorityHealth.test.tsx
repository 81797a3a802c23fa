import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/dates/duration';
import type { AppState, AppStore } from '@/stores/appStore';
import { initialRecordsSlice } from '@/stores/slices/recordsSlice';
import { buildComparison, buildWorkspace } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { pressButton, pressTab } from '@/test/interactions';
import { buildTodayTasks } from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

/** Opens Priority Health with the tasks A to D due today. */
async function openHealth(state: Partial<AppState>) {
  const tasks = buildTodayTasks(['A', 'B', 'C', 'D']);
  const app = await renderApp({
    url: '/settings/health',
    gateways: { reminders: new FakeRemindersGateway({ tasks }) },
  });
  await act(async () => app.store.setState(state));
  return app;
}

function buildAgedComparisons(ageInDaysByPair: Record<string, number>) {
  return Object.entries(ageInDaysByPair).map(([pair, ageInDays]) =>
    buildComparison(pair, { createdAt: Date.now() - ageInDays * DAY_MS }),
  );
}

function getDeletedPairs(store: AppStore): string[] {
  const deletedComparisons = store.getState().comparisons.filter(({ deleted }) => deleted);
  return deletedComparisons.map(({ winnerId, loserId }) => `${winnerId}>${loserId}`);
}

test('reports no findings for recent, consistent answers', async () => {
  await openHealth({ comparisons: buildAgedComparisons({ 'A>B': 1, 'B>C': 1, 'C>D': 1 }) });

  expect(screen.getByText('Your ranking is in good shape.')).toBeOnTheScreen();
  expect(screen.getByText('None of your 3 comparisons contradict each other.')).toBeOnTheScreen();
});

test('fixing a cycle deletes its oldest comparison', async () => {
  const { store } = await openHealth({ comparisons: buildAgedComparisons({ 'A>B': 3, 'B>C': 2, 'C>A': 1 }) });

  await pressButton('Fix Conflicting answers');

  expect(getDeletedPairs(store)).toEqual(['A>B']);
  expect(screen.getByText('No cycles')).toBeOnTheScreen();
});

describe('a buried task', () => {
  const description = 'Due today, but ranked low by a comparison from 3 weeks ago.';
  const buildState = () => ({ comparisons: buildAgedComparisons({ 'A>B': 1, 'B>C': 1, 'C>D': 22 }) });

  test('is listed once when two scopes contain it', async () => {
    await openHealth({ ...buildState(), scopes: [...initialRecordsSlice.scopes, buildWorkspace()] });

    expect(screen.getAllByText(description)).toHaveLength(1);
  });

  test('has its losses deleted by Fix', async () => {
    const { store } = await openHealth(buildState());

    await pressButton('Fix D');

    expect(getDeletedPairs(store)).toEqual(['C>D']);
    expect(screen.getByText('Nothing buried')).toBeOnTheScreen();
  });

  test('is listed again after Undo', async () => {
    await openHealth(buildState());
    await pressButton('Fix D');

    await pressButton('Undo');

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('is counted in Settings', async () => {
    await openHealth(buildState());

    await pressButton('Back to Settings');

    expect(screen.getByText('1 to fix')).toBeOnTheScreen();
  });
});

describe('a weak top task', () => {
  const buildState = () => ({ comparisons: buildAgedComparisons({ 'A>B': 15, 'B>C': 1, 'C>D': 1 }) });

  test('is listed with the age of its newest win', async () => {
    await openHealth(buildState());

    expect(screen.getByText('#1 in Today, but its newest win is 2 weeks old.')).toBeOnTheScreen();
  });

  test('is listed when all of its wins are ties', async () => {
    const comparisons = buildAgedComparisons({ 'A>B': 1, 'B>C': 1, 'C>D': 1 });

    await openHealth({ comparisons: comparisons.map((comparison) => ({ ...comparison, isTie: true })) });

    expect(screen.getByText('#1 in Today, but only because you couldn’t decide.')).toBeOnTheScreen();
  });

  test('opens its scope in a review on Fix', async () => {
    await openHealth(buildState());

    await pressButton('Fix A');

    expect(screen.getByText('Review: fresh comparisons only')).toBeOnTheScreen();
  });

  test('is not listed while its review is open', async () => {
    await openHealth(buildState());
    await pressButton('Fix A');

    await pressTab('Settings');

    expect(screen.getByText('No weak #1')).toBeOnTheScreen();
  });
});
