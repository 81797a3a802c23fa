import range from 'lodash/range';
import { XStack, YStack } from 'tamagui';

import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { useDateFormat } from '@/hooks/useDateFormat';
import { addCalendarDays } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/dateFormat';

const REFERENCE_SUNDAY = '2023-01-01';

interface CalendarHeaderProps {
  /** An `XDate` within the visible month. */
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose month and weekday names do not follow the device's locale. */
export function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const dateFormat = useDateFormat();
  const weekDates = range(7).map((index) =>
    addCalendarDays(REFERENCE_SUNDAY, dateFormat.firstWeekday + index),
  );

  return (
    <YStack>
      <XStack alignItems="center" paddingLeft={9} paddingTop={2}>
        <Heading variant="row" flex={1}>
          {formatDate(month.toString('yyyy-MM-dd'), 'month', dateFormat)}
        </Heading>
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          color="$accentColor"
          onPress={() => addMonth(-1)}
        />
        <IconButton icon="chevronRight" label="Next month" color="$accentColor" onPress={() => addMonth(1)} />
      </XStack>
      <XStack aria-hidden>
        {weekDates.map((date) => (
          <Text
            key={date}
            variant="caption"
            flex={1}
            textAlign="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {formatDate(date, 'narrowWeekday', dateFormat)}
          </Text>
        ))}
      </XStack>
    </YStack>
  );
}
