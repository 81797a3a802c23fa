import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { View } from 'tamagui';

import { SPACE } from '@/constants/design/layout';

import { ToastViewport } from './ToastViewport';

/** The page margins, for the `contentContainerStyle` of a list that scrolls itself. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl };

const SCROLL_CONTENT_STYLE = { ...LIST_CONTENT_STYLE, flexGrow: 1 };

export interface PageBodyProps {
  children?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. It then receives no margins. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

/** The area between the header and the footer of a screen or sheet. Toasts appear at its bottom edge. */
export function PageBody({ children, isScrollable = true, scrollViewRef }: PageBodyProps) {
  return (
    <View flex={1}>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          contentContainerStyle={SCROLL_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <ToastViewport />
    </View>
  );
}
