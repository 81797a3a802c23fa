import { styled, YStack } from 'tamagui';

import { MAX_CONTENT_WIDTH } from '@/constants/design/layout';

/** Fills a phone's width and is centered on wider windows. */
export const ContentColumn = styled(YStack, {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
});
