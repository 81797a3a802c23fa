import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';

type MessageSheetProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'tone' | 'title' | 'text'> & {
  sheetTitle: string;
};

/** Takes the place of a sheet whose subject is missing or cannot be edited. */
export function MessageSheet({ sheetTitle, ...message }: MessageSheetProps) {
  return (
    <Sheet title={sheetTitle}>
      <EmptyState {...message} action={{ label: 'Close', onPress: router.back }} />
    </Sheet>
  );
}
