import { Calendar } from 'react-native-calendars';

import { Card } from '@/components/ui/Card';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getCalendarDate } from '@/lib/dates/calendarDate';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DueCalendarProps {
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

export function DueCalendar({ selectedDate, onSelect }: DueCalendarProps) {
  const currentDate = useAppSelector((state) => getCalendarDate(state.now));
  const { firstWeekday } = useDateFormat();

  return (
    <Card paddingBottom="$xs">
      <Calendar
        // An overdue task is moved forward, so its own month would be the wrong one to start in.
        current={selectedDate !== null && selectedDate > currentDate ? selectedDate : currentDate}
        markedDates={selectedDate === null ? {} : { [selectedDate]: { selected: true } }}
        firstDay={firstWeekday}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </Card>
  );
}
