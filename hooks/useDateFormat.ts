import { useCalendars, useLocales, Weekday } from 'expo-localization';
import { useMemo } from 'react';

import type { DateFormat } from '@/lib/dates/dateFormat';

export function useDateFormat(): DateFormat {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();

  return useMemo(
    () => ({
      locale: languageTag,
      uses24HourClock: uses24hourClock ?? false,
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    }),
    [languageTag, uses24hourClock, firstWeekday],
  );
}
