import type { DateData } from 'react-native-calendars';
import { View } from 'tamagui';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/design/colors';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import { formatDayHeading } from '@/lib/dates/labels';

const DIAMETER = 36;

interface CalendarDayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function getDayColor(date: string, currentDate: string, isSelected: boolean): ColorToken {
  if (isSelected) return '$onAccentColor';
  if (date === currentDate) return '$accentColor';
  return date < currentDate ? '$captionColor' : '$color';
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps) {
  const currentDate = useAppSelector((state) => getCalendarDate(state.now));
  const dateFormat = useDateFormat();
  if (!date) return null;

  const isSelected = marking?.selected ?? false;
  const isToday = date.dateString === currentDate;
  const label = formatDayHeading(date.dateString, dateFormat);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isToday ? `Today, ${label}` : label}
      minWidth={0}
      alignSelf="stretch"
      alignItems="center"
      onPress={() => onPress?.(date)}
    >
      <View
        width={DIAMETER}
        height={DIAMETER}
        alignItems="center"
        justifyContent="center"
        borderRadius="$full"
        backgroundColor={isSelected ? '$buttonBackground' : 'transparent'}
      >
        <Text
          fontFamily={isSelected || isToday ? '$bold' : '$body'}
          color={getDayColor(date.dateString, currentDate, isSelected)}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}
