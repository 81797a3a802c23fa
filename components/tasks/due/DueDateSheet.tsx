import { useState } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatDate, formatTime } from '@/lib/dates/dateFormat';
import { type DueChange, getSharedDueFields } from '@/lib/dates/dueChange';
import { getDefaultTimeChange } from '@/lib/dates/presets';
import type { ScheduleOptions } from '@/stores/actions/taskMemberships';
import type { TaskFields } from '@/types/task';

import { CommonValue } from './CommonValue';
import { DueCalendar } from './DueCalendar';
import { DuePresets } from './DuePresets';
import { TimePicker } from './TimePicker';

interface DueDateSheetProps {
  title: string;
  /** Names the tasks. */
  caption?: string;
  tasks: Pick<TaskFields, 'dueAt' | 'hasTime' | 'recurrence'>[];
  onSave: (change: DueChange, options?: ScheduleOptions) => void;
  onCancel: () => void;
}

/** A preset saves at once. The calendar and the time wheels edit a draft, and only one of the two is open. */
export function DueDateSheet({ title, caption, tasks, onSave, onCancel }: DueDateSheetProps) {
  const now = useAppSelector((state) => state.now);
  const dateFormat = useDateFormat();
  const [change, setChange] = useState<DueChange>({});
  const [isEditingTime, setIsEditingTime] = useState(false);
  const { date, minuteOfDay } = { ...getSharedDueFields(tasks), ...change };
  const datedTasks = tasks.filter((task) => task.dueAt !== null);
  const canRemoveDate = datedTasks.some((task) => task.recurrence === null);
  const showsTimePicker = isEditingTime && typeof minuteOfDay === 'number';

  function updateChange(fields: DueChange) {
    setChange((previousChange) => ({ ...previousChange, ...fields }));
  }

  function toggleTimePicker() {
    if (typeof minuteOfDay !== 'number') updateChange(getDefaultTimeChange(date, now));
    setIsEditingTime(!showsTimePicker);
  }

  return (
    <Sheet
      title={title}
      leftAction={{ label: 'Cancel', onPress: onCancel }}
      rightAction={{ label: 'Save', onPress: () => onSave(change) }}
    >
      <YStack gap="$sm">
        {caption !== undefined && (
          <Text variant="caption" textAlign="center" numberOfLines={2}>
            {caption}
          </Text>
        )}
        <DuePresets
          onSelect={(presetChange, preset) =>
            onSave({ ...change, ...presetChange }, { isDeferred: preset === 'laterToday' })
          }
        />
        {!showsTimePicker && (
          <DueCalendar
            selectedDate={date ?? null}
            onSelect={(selectedDate) => updateChange({ date: selectedDate })}
          />
        )}
        <RowGroup>
          {showsTimePicker && (
            <Row
              icon="calendar"
              label="Date"
              value={
                <CommonValue value={date} formatValue={(value) => formatDate(value, 'short', dateFormat)} />
              }
              onPress={toggleTimePicker}
            />
          )}
          <Row
            icon="clock"
            label="Time"
            value={<CommonValue value={minuteOfDay} formatValue={(value) => formatTime(value, dateFormat)} />}
            onPress={toggleTimePicker}
          />
          {showsTimePicker && (
            <TimePicker
              minuteOfDay={minuteOfDay}
              onChange={(value) => updateChange({ minuteOfDay: value })}
            />
          )}
          {showsTimePicker && (
            <Button variant="plain" label="Remove time" onPress={() => updateChange({ minuteOfDay: null })} />
          )}
        </RowGroup>
        {canRemoveDate && (
          <Button variant="plain" label="Remove due date" onPress={() => onSave({ date: null })} />
        )}
        {!canRemoveDate && datedTasks.length > 0 && (
          <Text variant="caption" textAlign="center" paddingTop="$sm">
            A repeating reminder needs a due date.
          </Text>
        )}
      </YStack>
    </Sheet>
  );
}
