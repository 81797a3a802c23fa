import { fireEvent, screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/design/colors';
import { renderInApp } from '@/test/renderApp';

import { Touchable } from './Touchable';

function getTouchable() {
  return screen.getByRole('button', { name: 'Row' });
}

test('has a target of at least 44 pt', async () => {
  await renderInApp(<Touchable aria-label="Row" onPress={jest.fn()} />);

  expect(getTouchable()).toHaveStyle({ minWidth: 44, minHeight: 44 });
});

test('resolves design tokens in style props', async () => {
  await renderInApp(
    <Touchable aria-label="Row" gap="$sm" backgroundColor="$accentBackground" onPress={jest.fn()} />,
  );

  expect(getTouchable()).toHaveStyle({ gap: 8, backgroundColor: PALETTES.light.accentBackground });
});

test('runs the accessibility action that VoiceOver names', async () => {
  const onDelete = jest.fn();
  const actions = [
    { label: 'Complete', onPress: jest.fn() },
    { label: 'Delete', onPress: onDelete },
  ];
  await renderInApp(<Touchable aria-label="Row" accessibilityActions={actions} onPress={jest.fn()} />);

  fireEvent(getTouchable(), 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
