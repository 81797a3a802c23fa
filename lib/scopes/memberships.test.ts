import { buildDayMembership, buildTask } from '@/test/builders';

import { rescheduleMembership, setMemberships } from './memberships';

const DATE = '2027-01-08';

test('deletes the membership of a task postponed past its day', () => {
  const result = rescheduleMembership(
    buildDayMembership('A', DATE),
    { dueAt: '2027-01-11', hasTime: false },
    DATE,
  );

  expect(result.deleted).toBe(true);
});

test('keeps the membership of a task whose date is removed', () => {
  expect(
    rescheduleMembership(buildDayMembership('A', DATE), { dueAt: null, hasTime: false }, DATE).deleted,
  ).toBe(false);
});

test('lifts the removal of a task that is scheduled for that day again', () => {
  const removal = buildDayMembership('A', DATE, { removed: true });

  expect(rescheduleMembership(removal, { dueAt: DATE, hasTime: false }, DATE).deleted).toBe(true);
});

test('updates the existing record of a task and date', () => {
  const membership = buildDayMembership('A', DATE);
  const fields = { scopeKind: 'today', date: DATE, removed: true, isDeferred: false };

  expect(setMemberships([membership], [buildTask('A')], fields, () => 'new-id')).toMatchObject([
    { id: membership.id, removed: true },
  ]);
});
