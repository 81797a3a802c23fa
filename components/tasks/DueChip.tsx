import { Chip, type ChipSurface } from '@/components/ui/Chip';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import { getDueCalendarDate, isOverdue } from '@/lib/dates/dueDate';
import { formatDueDateTime, formatDueLabel } from '@/lib/dates/labels';
import type { DueDate, Task } from '@/types/task';

interface DueChipProps {
  /** Pass the task itself to mark a repeating one. */
  due: DueDate & Partial<Pick<Task, 'recurrence'>>;
  surface?: ChipSurface;
  /** For a form: shows "Yesterday, 5:00 PM" instead of "1 day overdue", and no repeat mark. */
  isDetailed?: boolean;
}

function getAppearance(due: DueDate, now: number) {
  if (isOverdue(due, now)) return { tone: 'error', icon: 'alert' } as const;
  if (getDueCalendarDate(due) === getCalendarDate(now)) return { tone: 'warning', icon: 'clock' } as const;
  return { tone: 'neutral', icon: 'calendar' } as const;
}

export function DueChip({ due, surface, isDetailed = false }: DueChipProps) {
  const now = useAppSelector((state) => state.now);
  const dateFormat = useDateFormat();
  if (due.dueAt === null) return null;

  const formatLabel = isDetailed ? formatDueDateTime : formatDueLabel;
  return (
    <Chip
      {...getAppearance(due, now)}
      label={formatLabel(due, now, dateFormat)}
      surface={surface}
      trailingIcon={due.recurrence && !isDetailed ? 'repeat' : undefined}
    />
  );
}
