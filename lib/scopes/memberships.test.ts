import { buildDayMembership, buildTask } from '@/test/builders';

import { rescheduleMembership, setMemberships } from './memberships';

const DATE = '2027-01-08';

function buildDueDates(dueAt: string | null) {
  return { previousDue: { dueAt: '2027-01-09', hasTime: false }, due: { dueAt, hasTime: false } };
}

test('deletes the membership of a task postponed past its day', () => {
  const result = rescheduleMembership(buildDayMembership('A', DATE), buildDueDates('2027-01-11'), DATE);

  expect(result.deleted).toBe(true);
});

test('keeps the membership of a task whose date is removed', () => {
  expect(rescheduleMembership(buildDayMembership('A', DATE), buildDueDates(null), DATE).deleted).toBe(false);
});

test('lifts the removal of a task that is scheduled for that day again', () => {
  const removal = buildDayMembership('A', DATE, { removed: true });

  expect(rescheduleMembership(removal, buildDueDates(DATE), DATE).deleted).toBe(true);
});

test('updates the existing record of a task and date', () => {
  const membership = buildDayMembership('A', DATE);
  const fields = { scopeKind: 'today', date: DATE, removed: true, isDeferred: false };

  expect(setMemberships([membership], [buildTask('A')], fields, () => 'new-id')).toMatchObject([
    { id: membership.id, removed: true },
  ]);
});
