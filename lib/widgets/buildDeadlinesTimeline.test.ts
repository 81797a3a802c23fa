import times from 'lodash/times';

import { buildTask } from '@/test/builders';
import { buildDueDate, parseLocalTime } from '@/test/timeZone';
import { completeTopTask, publishAndClose, TODAY, TOMORROW } from '@/test/widgets/widgetDevice';
import type { Task } from '@/types/task';

function buildDeadlines(overdueCount: number, upcomingCount: number): Task[] {
  return [
    ...times(upcomingCount, (index) => buildTask(`upcoming-${index}`, { dueAt: TOMORROW })),
    ...times(overdueCount, (index) => buildTask(`overdue-${index}`, { dueAt: '2027-01-01' })),
  ];
}

test.each([
  [3, 5, 3, null],
  [2, 8, 2, '+2 more'],
  [42, 4, 4, '+38 overdue'],
  [42, 1, 7, '+35 overdue'],
  [42, 0, 8, '+34 overdue'],
  [300, 400, 4, '+296 overdue, 396 more'],
])(
  '%i overdue and %i upcoming tasks give %i overdue rows',
  async (overdueCount, upcomingCount, rowCount, label) => {
    const { extension } = await publishAndClose({ tasks: buildDeadlines(overdueCount, upcomingCount) });

    const { rows, overflowLabel } = extension.getDeadlinesContent().large;

    expect(rows.map(({ due }) => due?.isOverdue)).toEqual(times(8, (index) => index < rowCount));
    expect(overflowLabel).toBe(label);
  },
);

test('shows the empty message when no task has a due date', async () => {
  const { extension } = await publishAndClose({ tasks: [buildTask('A')] });

  expect(extension.getDeadlinesContent().message?.title).toBe('No deadlines');
});

test('the note line is the first line that is not blank', async () => {
  const { extension } = await publishAndClose({
    tasks: [buildTask('A', { dueAt: TODAY, notes: '\n  First \r\nSecond' })],
  });

  expect(extension.getDeadlinesContent().medium.rows[0].noteLine).toBe('First');
});

test('a task completed in another widget leaves the list', async () => {
  const { extension } = await publishAndClose({ tasks: buildDeadlines(1, 1) });

  completeTopTask(extension);

  expect(extension.getDeadlinesContent()).toMatchObject({
    medium: { rows: [{ id: 'upcoming-0' }] },
    footer: '1 done · open to sync',
  });
});

test('a reserved row goes to the next upcoming task when a deadline passes', async () => {
  const tasks = [...buildDeadlines(10, 2), buildTask('noon', buildDueDate(`${TODAY}T12:00`))];
  const { extension } = await publishAndClose({ tasks });

  const entry = extension
    .getDeadlinesTimeline()
    .entries.find(({ date }) => date === parseLocalTime(`${TODAY}T12:00`));

  expect(entry?.content.medium.rows.slice(2)).toMatchObject([{ id: 'upcoming-0' }, { id: 'upcoming-1' }]);
});
