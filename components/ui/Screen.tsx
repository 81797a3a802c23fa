import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { ContentColumn } from './ContentColumn';
import { PageBody, type PageBodyProps } from './PageBody';

interface ScreenProps extends PageBodyProps {
  /** Fixed above the body, inside the page margins. */
  header?: ReactNode;
  /** Fixed below the body, at the window's full width. It must apply the bottom safe-area inset. */
  footer?: ReactNode;
}

export function Screen({ header, footer, ...bodyProps }: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View flex={1} backgroundColor="$background">
      <View flex={1} paddingTop={insets.top} paddingLeft={insets.left} paddingRight={insets.right}>
        <ContentColumn flex={1}>
          <View paddingHorizontal="$lg">{header}</View>
          <PageBody {...bodyProps} />
        </ContentColumn>
      </View>
      {footer}
    </View>
  );
}
