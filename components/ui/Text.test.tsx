import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/design/colors';
import { renderInApp } from '@/test/renderApp';

import { Text } from './Text';

test('selects the bundled font file of its variant', async () => {
  await renderInApp(<Text variant="screenTitle">Sample</Text>);

  expect(screen.getByText('Sample')).toHaveStyle({ fontFamily: 'Inter_800ExtraBold', fontSize: 30 });
});

test('lets a color prop override the color of its variant', async () => {
  await renderInApp(
    <Text variant="caption" color="$errorColor">
      Sample
    </Text>,
  );

  expect(screen.getByText('Sample')).toHaveStyle({ color: PALETTES.light.errorColor });
});

test('limits Dynamic Type to 200%', async () => {
  await renderInApp(<Text>Sample</Text>);

  expect(screen.getByText('Sample')).toHaveProp('maxFontSizeMultiplier', 2);
});
