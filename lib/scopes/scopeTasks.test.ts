import { buildDayMembership, buildList, buildTask, buildWorkspace } from '@/test/builders';
import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES } from '@/test/timeZone';

import { createScope } from './defaultScopes';
import { getScopeTasks } from './scopeTasks';

const TODAY = createScope({ id: 'today', kind: 'today', name: 'Today', createdAt: 0 });
const TOMORROW = { ...TODAY, id: 'tomorrow', kind: 'tomorrow' };

/** Returns the names of the groups that contain `task`. */
function getGroupNames(task, { time = '2027-01-08T09:00', ...overrides } = {}) {
  const input = { scope: TODAY, tasks: [task], lists: [buildList()], dayMemberships: [], finishedTasks: [] };
  const groups = getScopeTasks({ ...input, now: parseLocalTime(time), ...overrides });
  return Object.keys(groups).filter((name) => groups[name].includes(task));
}

function buildDueTask(due, overrides = {}) {
  return buildTask('A', { ...buildDueDate(due), ...overrides });
}

function buildDailyTask(due) {
  return buildDueTask(due, { recurrence: 'FREQ=DAILY' });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-01-08T23:50', [], ['candidates']],
    ['2027-01-09T00:10', ['candidates'], []],
  ])('at %s a task due on the 9th is in Today as %j and in Tomorrow as %j', (time, today, tomorrow) => {
    const task = buildDueTask('2027-01-09');

    expect(getGroupNames(task, { time })).toEqual(today);
    expect(getGroupNames(task, { time, scope: TOMORROW })).toEqual(tomorrow);
  });
});

describe('a day', () => {
  test('excludes a due task of an unselected list', () => {
    expect(
      getGroupNames(buildDueTask('2027-01-08'), { scope: { ...TODAY, includesAllLists: false } }),
    ).toEqual([]);
  });

  test('includes an overdue task by default', () => {
    expect(getGroupNames(buildDueTask('2027-01-01'))).toEqual(['candidates']);
  });

  test('returns an overdue task in overdueTasks when includesOverdue is false', () => {
    expect(
      getGroupNames(buildDueTask('2027-01-01'), { scope: { ...TODAY, includesOverdue: false } }),
    ).toEqual(['overdueTasks']);
  });

  test('lists a task due later today and keeps it a candidate', () => {
    expect(getGroupNames(buildDueTask('2027-01-08T15:00'))).toEqual(['candidates', 'laterTasks']);
  });
});

describe('a membership', () => {
  test('carries an unfinished member over to a later date', () => {
    expect(
      getGroupNames(buildTask('A'), { dayMemberships: [buildDayMembership('A', '2027-01-05')] }),
    ).toEqual(['candidates']);
  });

  test('does not carry over to Tomorrow before midnight', () => {
    const dayMemberships = [buildDayMembership('A', '2027-01-08')];

    expect(getGroupNames(buildTask('A'), { dayMemberships, scope: TOMORROW })).toEqual([]);
  });

  test.each([
    ['2027-01-08T23:50', []],
    ['2027-01-09T00:10', ['candidates']],
  ])('removes a due task for one date: at %s it is in %j', (time, expected) => {
    const dayMemberships = [buildDayMembership('A', '2027-01-08', { removed: true })];

    expect(getGroupNames(buildDueTask('2027-01-08'), { dayMemberships, time })).toEqual(expected);
  });

  test('stops carrying over after a removal', () => {
    const dayMemberships = [
      buildDayMembership('A', '2027-01-05'),
      buildDayMembership('A', '2027-01-06', { removed: true }),
    ];

    expect(getGroupNames(buildTask('A'), { dayMemberships })).toEqual([]);
  });

  test('ends when a repeating task advances', () => {
    const dayMemberships = [buildDayMembership('A', '2027-01-08', { dueAt: '2027-01-10' })];

    expect(getGroupNames(buildDailyTask('2027-01-11'), { dayMemberships })).toEqual([]);
  });

  test('makes a repeating task a candidate before its due date', () => {
    const dayMemberships = [buildDayMembership('A', '2027-01-08', { dueAt: '2027-01-10' })];

    expect(getGroupNames(buildDailyTask('2027-01-10'), { dayMemberships })).toEqual(['candidates']);
  });

  test.each([
    ['2027-01-08T12:59', ['laterTasks']],
    ['2027-01-08T13:00', ['candidates']],
  ])('defers a task until its due time: at %s it is in %j', (time, expected) => {
    const task = buildDueTask('2027-01-08T13:00');
    const dayMemberships = [buildDayMembership('A', '2027-01-08', { dueAt: task.dueAt, isDeferred: true })];

    expect(getGroupNames(task, { dayMemberships, time })).toEqual(expected);
  });
});

test('a workspace returns a task deferred to later today in laterTasks', () => {
  const task = buildDueTask('2027-01-08T13:00');
  const dayMemberships = [buildDayMembership('A', '2027-01-08', { dueAt: task.dueAt, isDeferred: true })];

  expect(getGroupNames(task, { dayMemberships, scope: buildWorkspace() })).toEqual(['laterTasks']);
});

describe('a repeating task', () => {
  test.each([
    ['2027-01-08T16:59', ['laterTasks']],
    ['2027-01-08T17:00', ['candidates', 'laterTasks']],
  ])('is deferred until an hour before its time: at %s it is in %j', (time, expected) => {
    expect(getGroupNames(buildDailyTask('2027-01-08T18:00'), { time })).toEqual(expected);
  });

  test.each([
    ['2027-01-08', ['candidates']],
    ['2027-01-09', ['upcomingTasks']],
  ])('due on %s is in a workspace as %j', (due, expected) => {
    expect(getGroupNames(buildDailyTask(due), { scope: buildWorkspace() })).toEqual(expected);
  });

  test('is not a candidate for the rest of the day after an overdue occurrence was completed', () => {
    const finishedTasks = [
      {
        ...buildDailyTask('2027-01-07'),
        reason: 'taskCompleted',
        finishedAt: parseLocalTime('2027-01-08T08:00'),
      },
    ];

    expect(getGroupNames(buildDailyTask('2027-01-08'), { finishedTasks })).toEqual(['upcomingTasks']);
  });
});
