import { buildList } from '@/test/builders';

import { groupLists } from './listGroups';

function getLabelsByTitle(names: string[]): Record<string, string[]> {
  const groups = groupLists(names.map((name) => buildList({ id: name, name })));
  return Object.fromEntries(
    groups.map(({ title, entries }) => [title.toLowerCase(), entries.map(({ label }) => label)]),
  );
}

test('groups by the text before a colon, a slash or a spaced hyphen, ignoring case', () => {
  expect(getLabelsByTitle(['Work: Clients', 'work / Admin', 'WORK - Hiring'])).toEqual({
    work: ['Admin', 'Clients', 'Hiring'],
  });
});

test('a longer word does not join the group', () => {
  expect(getLabelsByTitle(['Work: Clients', 'work / Admin', 'Workout'])).toEqual({
    work: ['Admin', 'Clients'],
    'other lists': ['Workout'],
  });
});

test('groups by the first word when there is no separator', () => {
  expect(getLabelsByTitle(['Home repairs', 'Home: Garden', 'Home'])).toEqual({
    home: ['Home', 'Garden', 'repairs'],
  });
});

test('a shared prefix of several words takes precedence over the first word', () => {
  expect(getLabelsByTitle(['Side project: App', 'Side project: Blog', 'Side dishes'])).toEqual({
    'side project': ['App', 'Blog'],
    'other lists': ['Side dishes'],
  });
});

test.each(['💼 ', '👩🏽‍💻', '🇯🇵 ', '1️⃣ ', '❤️ ⭐ '])('ignores the leading emoji %s', (emoji) => {
  expect(getLabelsByTitle([`${emoji}Work: Clients`, 'Work: Admin'])).toEqual({ work: ['Admin', 'Clients'] });
});

test('a hyphen inside a word is not a separator', () => {
  expect(getLabelsByTitle(['To-do', 'To-read'])).toEqual({ lists: ['To-do', 'To-read'] });
});

test('a single list with a prefix keeps its full name', () => {
  expect(getLabelsByTitle(['Work: Clients', 'Home'])).toEqual({ lists: ['Home', 'Work: Clients'] });
});

test('names that consist of different emoji do not group', () => {
  expect(getLabelsByTitle(['🏠', '🛒'])).toEqual({ lists: ['🏠', '🛒'] });
});

test('groups right-to-left names', () => {
  expect(getLabelsByTitle(['עבודה: לקוחות', 'עבודה: ניהול'])).toEqual({ עבודה: ['לקוחות', 'ניהול'] });
});

test('lists with the same name show their account', () => {
  const lists = [
    buildList({ id: 'a', accountName: 'iCloud' }),
    buildList({ id: 'b', accountName: 'Exchange' }),
  ];

  const [group] = groupLists(lists);

  expect(group.entries.map(({ label }) => label)).toEqual(['Reminders (iCloud)', 'Reminders (Exchange)']);
});

test('returns no group for no lists', () => {
  expect(groupLists([])).toEqual([]);
});
