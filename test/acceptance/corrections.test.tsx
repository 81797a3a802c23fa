import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getStoredPairs } from '@/test/answerPairs';
import { advanceTime, pressButton, pressCheckbox, SETTLE_DURATION_MS, swipeRow } from '@/test/interactions';
import {
  answerUntilConfirmed,
  chooseTask,
  completeTask,
  getChoiceTitles,
  getTopTaskTitle,
  pressOverflowItem,
  pressTaskMenuItem,
  renderToday,
} from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

function getComparisonRows() {
  return screen.queryAllByTestId('comparison-row');
}

describe('Why on top', () => {
  test('check 6: swiping a comparison deletes it and recalculates the ranking', async () => {
    await renderToday(['A', 'B', 'C'], ['A>B', 'A>C']);
    await pressButton('Why it’s on top');

    await swipeRow(within(getComparisonRows()[0]).getByText('C'), 'left');
    expect(getComparisonRows()).toHaveLength(1);
    await pressButton('Done');

    expect(getTopTaskTitle()).toBeUndefined();
    expect(getChoiceTitles()).toEqual(['A', 'C']);
  });

  test('reports an order that still follows from other comparisons', async () => {
    await renderToday(['A', 'B', 'C'], ['A>C', 'A>B', 'B>C']);
    await pressButton('Why it’s on top');

    await pressButton('Delete comparison with C');

    expect(screen.getByText('Still ahead of “C”, through “B”')).toBeOnTheScreen();
  });

  test('uses the first value of a repeated scopeId parameter', async () => {
    await renderToday(['A', 'B'], ['A>B']);

    await act(async () => router.navigate('/why-on-top?scopeId=today&scopeId=tomorrow'));

    expect(screen.getByTestId('comparison-row')).toHaveTextContent(/BeatB/);
  });

  test('shows a path through a finished task as one row', async () => {
    await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);
    await completeTask('B');

    await pressButton('Why it’s on top');

    expect(screen.getByTestId('comparison-row')).toHaveTextContent(/BeatC.*through a task you finished/);
  });
});

describe('Review', () => {
  test('check 7: ignores older comparisons until a new #1 is confirmed', async () => {
    await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);

    await pressOverflowItem('Review');
    expect(screen.getByText('Review: fresh comparisons only')).toBeOnTheScreen();
    const answerCount = await answerUntilConfirmed(['C', 'B', 'A']);

    expect([getTopTaskTitle(), answerCount]).toEqual(['C', 2]);
  });

  test('restores the earlier ranking on Cancel after a relaunch', async () => {
    const { gateways, unmount } = await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);
    await pressOverflowItem('Review');
    await chooseTask('B');
    unmount();
    const { store } = await renderApp({ gateways });

    await pressButton('Cancel');

    expect(getStoredPairs(store)).toEqual(['A>B', 'B>C']);
    expect(getTopTaskTitle()).toBe('A');
  });

  test('lists only its own comparisons in Reassess', async () => {
    await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);
    await pressOverflowItem('Review');
    await chooseTask('B');

    await pressTaskMenuItem('A', 'Reassess');

    expect(screen.getByTestId('comparison-row')).toHaveTextContent(/Lost toB/);
  });

  test('restores the earlier ranking on Cancel after a task was reassessed', async () => {
    const { store } = await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);
    await pressOverflowItem('Review');
    await chooseTask('B');
    await pressTaskMenuItem('B', 'Reassess');
    await pressButton('Reassess all');

    await pressButton('Cancel');

    expect(getStoredPairs(store)).toEqual(['A>B', 'B>C']);
  });

  test('is offered under a #1 that won only on ties', async () => {
    await renderToday(['A', 'B']);
    await pressButton('Can’t decide');
    await advanceTime(SETTLE_DURATION_MS);

    await pressButton(/Won only on ties/);

    expect(screen.getByText('Review: fresh comparisons only')).toBeOnTheScreen();
  });
});

describe('Reassess', () => {
  test('check 12: drops the comparisons of a task deleted in the reminders store', async () => {
    const { gateways } = await renderToday(['A', 'B', 'C'], ['A>B', 'A>C']);
    await pressOverflowItem('Reassess');
    expect(getComparisonRows()).toHaveLength(2);

    gateways.reminders.database.deleteTask('B');
    await advanceTime(SETTLE_DURATION_MS);

    expect(screen.getByTestId('comparison-row')).toHaveTextContent(/BeatC/);
    expect(screen.queryByText('Needs cleanup')).toBeNull();
  });

  test('cleans up the comparisons of an absent task', async () => {
    const { store } = await renderToday(['A', 'B'], ['A>B', 'A>absent']);
    await pressOverflowItem('Reassess');

    await pressButton('Clean up');

    expect(getStoredPairs(store)).toEqual(['A>B']);
  });

  test('asks again about a task that lost only to a finished task', async () => {
    await renderToday(['A', 'B', 'C'], ['A>C', 'C>B']);
    await completeTask('C');

    await pressTaskMenuItem('B', 'Reassess');
    await pressButton('Reassess all');

    expect(getChoiceTitles()).toEqual(['A', 'B']);
  });

  test('switches to the task of a link opened while the sheet is shown', async () => {
    await renderToday(['A', 'B'], ['A>B']);
    await pressTaskMenuItem('A', 'Reassess');

    await act(async () => router.navigate('/reassess?scopeId=today&taskId=B'));

    expect(screen.getByTestId('comparison-row')).toHaveTextContent(/Lost toA/);
  });

  test('shows an empty state for a scope without tasks', async () => {
    await renderToday([]);

    await pressOverflowItem('Reassess');

    expect(screen.getByText('Nothing to reassess')).toBeOnTheScreen();
  });

  test('deletes the comparisons of every chosen task', async () => {
    const { store } = await renderToday(['A', 'B', 'C', 'D'], ['A>B', 'B>C', 'C>D']);
    await pressOverflowItem('Reassess');
    await pressButton('Choose tasks');
    await pressCheckbox('D');
    await pressButton('Done');

    await pressButton('Reassess all');

    expect(getStoredPairs(store)).toEqual(['B>C']);
  });
});
