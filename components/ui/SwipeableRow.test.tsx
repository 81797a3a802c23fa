import { screen } from '@testing-library/react-native';

import { swipeRow } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';

import { SwipeableRow } from './SwipeableRow';
import { Text } from './Text';

test.each([
  ['right', 'leading'],
  ['left', 'trailing'],
] as const)('a swipe to the %s runs the %s action', async (direction, expectedEdge) => {
  const onAction = jest.fn();
  await renderInApp(
    <SwipeableRow
      leadingAction={{
        label: 'Complete',
        icon: 'check',
        tone: 'success',
        onPress: () => onAction('leading'),
      }}
      trailingAction={{ label: 'Delete', icon: 'trash', tone: 'error', onPress: () => onAction('trailing') }}
    >
      <Text>Row</Text>
    </SwipeableRow>,
  );

  await swipeRow(screen.getByText('Row'), direction);

  expect(onAction.mock.calls).toEqual([[expectedEdge]]);
});
