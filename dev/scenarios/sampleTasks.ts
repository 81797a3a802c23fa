import kebabCase from 'lodash/kebabCase';

import { addCalendarDays, getCalendarDate } from '@/lib/dates/calendarDate';
import { applyDueChange, NO_DUE_DATE } from '@/lib/dates/dueChange';
import { getPresetChange } from '@/lib/dates/presets';
import { buildTask } from '@/test/builders';
import type { DueDate, Task } from '@/types/task';

/** Returns the due date `dayOffset` days after today, date-only unless `hour` is given. */
export function buildRelativeDueDate(now: number, dayOffset: number, hour?: number): DueDate {
  return applyDueChange(NO_DUE_DATE, {
    date: addCalendarDays(getCalendarDate(now), dayOffset),
    minuteOfDay: hour === undefined ? null : hour * 60,
  });
}

/** Returns the sample reminders, most important first. Each id is the title in kebab case. */
export function buildSampleTasks(now: number): Task[] {
  const getDue = (dayOffset: number, hour?: number) => buildRelativeDueDate(now, dayOffset, hour);
  const laterToday = applyDueChange(NO_DUE_DATE, getPresetChange('laterToday', now));

  const rows: [listId: string, title: string, fields?: Partial<Task>][] = [
    [
      'finance',
      'File the quarterly tax return',
      {
        ...getDue(-1, 17),
        notes: 'Receipts are in the blue binder.\nAsk about the home office deduction.',
        recurrence: 'FREQ=MONTHLY;INTERVAL=3',
      },
    ],
    ['clients', 'Send the revised proposal', { ...getDue(0), notes: 'Use the new day rate' }],
    ['errands', 'Renew the passport before the spring trip', getDue(0)],
    ['health', 'Book the dentist', getDue(0)],
    ['home', 'Fix the leaking kitchen tap', getDue(0)],
    ['errands', 'Return the library books', getDue(0)],
    ['finance', 'Cancel the unused subscription', getDue(0)],
    ['health', 'Pick up the prescription', laterToday],
    ['clients', 'Prepare the kickoff slides', getDue(1, 10)],
    ['moving', 'Get three quotes from movers', getDue(1)],
    ['home', 'Take out the recycling', { ...getDue(1), recurrence: 'FREQ=WEEKLY' }],
    ['finance', 'Pay the water bill', { ...getDue(1), notes: 'Reference is on the letter' }],
    ['admin', 'Submit expenses', getDue(6)],
    ['clients', 'Chase the December invoice', getDue(3)],
    ['clients', 'Update the portfolio'],
    ['admin', 'Order printer ink'],
    ['admin', 'Renew the domain name', getDue(21)],
    ['admin', 'Back up the laptop'],
    ['moving', 'Give notice to the landlord', getDue(9)],
    ['moving', 'Transfer the internet contract'],
    ['moving', 'Order packing boxes'],
    ['moving', 'Sell the old bookshelf'],
    ['moving', 'Forward the mail'],
    ['moving', 'Measure the new living room'],
    ['finance', 'Compare home insurance quotes'],
    ['home', 'Replace the smoke alarm battery'],
    ['home', 'Descale the coffee machine'],
    ['errands', 'Buy a birthday present for Maya', getDue(5)],
    ['health', 'Schedule an eye exam'],
    ['team', 'Read the new travel policy'],
  ];
  return rows.map(([listId, title, fields]) => buildTask(kebabCase(title), { title, listId, ...fields }));
}
