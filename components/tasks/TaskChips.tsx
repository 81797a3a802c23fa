import type { PropsWithChildren } from 'react';
import { XStack } from 'tamagui';

import type { ChipSurface } from '@/components/ui/Chip';
import type { Task } from '@/types/task';

import { DueChip } from './DueChip';
import { ListChip } from './ListChip';

interface TaskChipsProps extends PropsWithChildren {
  task: Task;
  surface?: ChipSurface;
  /** The date of the day on screen. A date-only due date on that date is not repeated on every task. */
  impliedDate?: string | null;
}

/** One line of chips. The list name is truncated first, because the due date matters more to a decision. */
export function TaskChips({ task, surface, impliedDate, children }: TaskChipsProps) {
  return (
    <XStack gap={6}>
      {children && <XStack>{children}</XStack>}
      <ListChip listId={task.listId} surface={surface} />
      {task.dueAt !== null && task.dueAt !== impliedDate && (
        <XStack maxWidth="70%">
          <DueChip due={task} surface={surface} />
        </XStack>
      )}
    </XStack>
  );
}
