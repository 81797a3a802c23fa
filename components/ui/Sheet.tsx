import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';

import { ContentColumn } from './ContentColumn';
import { PageBody, type PageBodyProps } from './PageBody';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { usePalette } from './usePalette';

interface SheetProps extends SheetHeaderProps, PageBodyProps {
  /** Fixed below the body and above the keyboard. */
  footer?: ReactNode;
}

/** The content of a route that the root stack presents as a native sheet. */
export function Sheet({ footer, children, isScrollable, scrollViewRef, ...headerProps }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [sheetHeight, setSheetHeight] = useState(windowHeight);

  return (
    <KeyboardAvoidingView
      testID="sheet"
      behavior="padding"
      // The view measures itself from the sheet's top edge, but the keyboard is in window coordinates.
      // The keyboard also covers the bottom inset, which the content already leaves empty.
      keyboardVerticalOffset={windowHeight - sheetHeight - insets.bottom}
      onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
      // A form sheet resizes a scroll view that is its direct native child, which would cover the footer.
      collapsable={false}
      style={{ flex: 1, backgroundColor: palette.background }}
    >
      <ContentColumn flex={1} paddingBottom={insets.bottom}>
        <SheetHeader {...headerProps} />
        <PageBody isScrollable={isScrollable} scrollViewRef={scrollViewRef}>
          {children}
        </PageBody>
        {footer ? (
          <YStack paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$md" gap="$sm">
            {footer}
          </YStack>
        ) : null}
      </ContentColumn>
    </KeyboardAvoidingView>
  );
}
