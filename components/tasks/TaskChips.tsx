import { XStack } from 'tamagui';

import type { ChipSurface } from '@/components/ui/Chip';
import type { Task } from '@/types/task';

import { DueChip } from './DueChip';
import { ListChip } from './ListChip';

interface TaskChipsProps {
  task: Task;
  surface?: ChipSurface;
  /** The date of the day on screen. A date-only due date on that date is not repeated on every task. */
  impliedDate?: string | null;
  /** Truncates the list name instead of wrapping. */
  isSingleLine?: boolean;
}

export function TaskChips({ task, surface, impliedDate, isSingleLine = false }: TaskChipsProps) {
  return (
    <XStack columnGap={6} rowGap="$xs" flexWrap={isSingleLine ? 'nowrap' : 'wrap'}>
      <ListChip listId={task.listId} surface={surface} />
      {task.dueAt !== null && task.dueAt !== impliedDate && (
        <XStack maxWidth={isSingleLine ? '70%' : '100%'}>
          <DueChip due={task} surface={surface} />
        </XStack>
      )}
    </XStack>
  );
}
