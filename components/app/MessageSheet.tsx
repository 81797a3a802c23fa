import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';

type MessageSheetProps = Pick<ComponentProps<typeof EmptyState>, 'icon' | 'tone' | 'title' | 'text'> & {
  sheetTitle: string;
};

/** Replaces a sheet whose task, list or workspace is missing or cannot be edited. */
export function MessageSheet({ sheetTitle, ...message }: MessageSheetProps) {
  return (
    <Sheet title={sheetTitle}>
      <EmptyState {...message} action={{ label: 'Close', onPress: router.back }} />
    </Sheet>
  );
}
