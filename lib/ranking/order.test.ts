import { buildTask, buildTasks } from '@/test/builders';
import { getIds } from '@/test/ranking/records';

import { sortByTieOrder } from './order';

const EVENING = new Date(2027, 0, 8, 23, 30).toISOString();

test.each([
  [
    'an earlier due date precedes a later one',
    buildTask('B', { dueAt: '2027-01-08' }),
    buildTask('A', { dueAt: '2027-01-09' }),
  ],
  ['a due date precedes none', buildTask('B', { dueAt: '2099-01-01' }), buildTask('A')],
  [
    'a due time precedes the date-only value of its day',
    buildTask('B', { dueAt: EVENING, hasTime: true }),
    buildTask('A', { dueAt: '2027-01-08' }),
  ],
  [
    'the title breaks a tie of due dates',
    buildTask('B', { title: 'Call' }),
    buildTask('A', { title: 'Write' }),
  ],
  ['the id breaks a tie of titles', buildTask('A', { title: 'Call' }), buildTask('B', { title: 'Call' })],
])('%s', (_, first, second) => {
  expect(sortByTieOrder([second, first])).toEqual([first, second]);
});

test('titles compare without case and without locale', () => {
  expect(getIds(sortByTieOrder(buildTasks(['Ärger', 'apple', 'Zoo'])))).toEqual(['apple', 'Zoo', 'Ärger']);
});
