import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { pressButton, pressMenuItem } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';

import { Menu, type MenuItem } from './Menu';

function OpenMenu({ items }: { items: MenuItem[] }) {
  const [isOpen, setIsOpen] = useState(true);
  return <Menu isOpen={isOpen} sections={[{ items }]} onClose={() => setIsOpen(false)} />;
}

test('runs the selected item once', async () => {
  const onPress = jest.fn();
  await renderInApp(<OpenMenu items={[{ label: 'Details', onPress }]} />);

  await pressMenuItem('Details');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('does not run the selected item before the modal is dismissed', async () => {
  const onPress = jest.fn();
  await renderInApp(
    <Menu isOpen sections={[{ items: [{ label: 'Details', onPress }] }]} onClose={jest.fn()} />,
  );

  await pressMenuItem('Details');

  expect(onPress).not.toHaveBeenCalled();
});

test('closes on Cancel without running an item', async () => {
  const onPress = jest.fn();
  await renderInApp(<OpenMenu items={[{ label: 'Details', onPress }]} />);

  await pressButton('Cancel');

  expect(screen.queryByTestId('menu')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

test('closes on the VoiceOver escape gesture', async () => {
  await renderInApp(<OpenMenu items={[{ label: 'Details', onPress: jest.fn() }]} />);

  fireEvent(screen.getByTestId('menu'), 'accessibilityEscape');

  expect(screen.queryByTestId('menu')).toBeNull();
});

test('ignores a press on a disabled item', async () => {
  const onPress = jest.fn();
  await renderInApp(<OpenMenu items={[{ label: 'Details', isDisabled: true, onPress }]} />);

  await pressMenuItem('Details');

  expect(onPress).not.toHaveBeenCalled();
});

test('exposes the checked item of a single-choice group', async () => {
  const items = ['Home', 'Work'].map((label) => ({ label, isChecked: label === 'Work', onPress: jest.fn() }));

  await renderInApp(<OpenMenu items={items} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Work');
});

test('closes when the app leaves the foreground', async () => {
  await renderInApp(<OpenMenu items={[{ label: 'Details', onPress: jest.fn() }]} />);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  await act(async () => listener('background'));

  expect(screen.queryByTestId('menu')).toBeNull();
});
