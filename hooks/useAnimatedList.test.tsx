import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { completeTask, renderToday } from '@/test/rankingScreen';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

async function getCompletionAnimation({ isMotionReduced }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const configureNext = jest.spyOn(LayoutAnimation, 'configureNext').mockClear();
  await renderToday(['A', 'B']);
  await completeTask('A');
  return configureNext.mock.lastCall[0];
}

test('moves the rows after a completion', async () => {
  expect(await getCompletionAnimation({ isMotionReduced: false })).toHaveProperty('update');
});

test('only fades the rows with Reduce Motion', async () => {
  expect(await getCompletionAnimation({ isMotionReduced: true })).not.toHaveProperty('update');
});
