import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Dimensions, StyleSheet } from 'react-native';

import { chooseTask, getRowTitles, renderToday } from '@/test/rankingScreen';

import * as quickActions from './useQuickActions';

afterEach(() => jest.restoreAllMocks());

test('renders only the visible rows of 5,000 tasks', async () => {
  await renderToday(range(5_000).map((index) => `Task ${index}`));

  expect(getRowTitles().length).toBeLessThan(50);
});

test('renders no row again after an answer that keeps the order', async () => {
  await renderToday(['A', 'B', 'C', 'D', 'E']);
  // Each render of a row calls this hook.
  const rowHook = jest.spyOn(quickActions, 'useQuickActions');

  await chooseTask('A');

  expect(rowHook).not.toHaveBeenCalled();
});

test('fits two lines and the chips in a choice at 200% text size', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 393, height: 852, scale: 3, fontScale: 2 });

  await renderToday(['A', 'B']);

  const [card] = screen.getAllByTestId('choice-card');
  const { lineHeight } = StyleSheet.flatten(screen.getAllByTestId('choice-title')[0].props.style);
  expect(StyleSheet.flatten(card.props.style).height).toBeGreaterThan(3 * 2 * lineHeight);
});
