import { DAY_MS } from '@/lib/dates/duration';
import {
  buildComparison,
  buildComparisons,
  buildDayMembership,
  buildTask,
  buildWorkspace,
} from '@/test/builders';
import { buildPayload, buildSyncedTables } from '@/test/sync/buildPayload';
import type { DayMembership } from '@/types/dayMembership';
import type { FinishedTask } from '@/types/task';

import { type PurgeInput, purgeRecords } from './purge';
import type { SyncedTables } from './syncedTables';

const NOW = new Date('2027-06-01T12:00').getTime();

const subtractDays = (dayCount: number) => NOW - dayCount * DAY_MS;

function buildFinishedTask(id: string, ageInDays = 30): FinishedTask {
  return { ...buildTask(id), reason: 'taskCompleted', finishedAt: subtractDays(ageInDays) };
}

function runPurge(partialTables: Partial<SyncedTables>, overrides: Partial<PurgeInput> = {}) {
  const tables = buildSyncedTables(partialTables);
  const result = purgeRecords({
    tables,
    ownTables: tables,
    reviews: [],
    finishedTasks: [],
    openReviews: [],
    openTasksById: new Map(),
    payloads: [],
    discardedCopyRecordIds: new Set(),
    undoableIds: new Set(),
    now: NOW,
    ...overrides,
  });
  return { ...result, ...result.tables };
}

describe('comparisons', () => {
  function getKeptPairs(pairs: string[], finishedTasks: FinishedTask[], overrides: Partial<PurgeInput> = {}) {
    const { comparisons } = runPurge(
      { comparisons: buildComparisons(pairs) },
      { finishedTasks, ...overrides },
    );
    return comparisons.map(({ winnerId, loserId }) => `${winnerId}>${loserId}`);
  }

  test('are purged 30 days after one of their tasks finished', () => {
    expect(getKeptPairs(['A>B', 'A>C'], [buildFinishedTask('B', 30), buildFinishedTask('C', 29)])).toEqual([
      'A>C',
    ]);
  });

  test('are kept on a path between two open tasks', () => {
    expect(getKeptPairs(['A>B', 'B>C'], [buildFinishedTask('B')])).toEqual(['A>B', 'B>C']);
  });

  test('are kept on only the newest of two parallel paths', () => {
    const finishedTasks = [buildFinishedTask('X'), buildFinishedTask('Y')];

    expect(getKeptPairs(['A>X', 'X>B', 'A>Y', 'Y>B'], finishedTasks)).toEqual(['A>Y', 'Y>B']);
  });

  test('are kept on a path that only an open review replaces', () => {
    const openReviews = [{ scopeId: 'today', reviewStartedAt: 3 }];

    expect(getKeptPairs(['A>X', 'X>B', 'A>B'], [buildFinishedTask('X')], { openReviews })).toHaveLength(3);
  });

  test('are kept when another device wrote them', () => {
    expect(getKeptPairs(['A>B'], [buildFinishedTask('B')], { ownTables: buildSyncedTables() })).toEqual([
      'A>B',
    ]);
  });

  test('are kept for a repeating task that is still open', () => {
    const openTasksById = new Map([['B', buildTask('B')]]);

    expect(getKeptPairs(['A>B'], [buildFinishedTask('B')], { openTasksById })).toEqual(['A>B']);
  });
});

describe('tombstones', () => {
  const tombstone = buildComparison('A>B', {
    deleted: true,
    deletedReason: 'user',
    updatedAt: subtractDays(90),
  });

  test('are purged after 90 days', () => {
    const scopes = [89, 90].map((age) =>
      buildWorkspace({ id: `${age}`, deleted: true, updatedAt: subtractDays(age) }),
    );

    expect(runPurge({ scopes }).scopes).toEqual([scopes[0]]);
  });

  test.each<[string, Partial<PurgeInput>]>([
    ['another key holds an older version', { payloads: [buildPayload('tablet', [buildComparison('A>B')])] }],
    ['a discarded copy held the record', { discardedCopyRecordIds: new Set([tombstone.id]) }],
    ['an undo step refers to the record', { undoableIds: new Set([tombstone.id]) }],
  ])('are kept while %s', (_, overrides) => {
    expect(runPurge({ comparisons: [tombstone] }, overrides).comparisons).toEqual([tombstone]);
  });
});

describe('old day memberships', () => {
  const addition = buildDayMembership('A', '2027-01-01');
  const removal = buildDayMembership('A', '2027-01-02', { removed: true });

  function purgeWithOpenTask(dayMemberships: DayMembership[], task = buildTask('A')): DayMembership[] {
    return runPurge({ dayMemberships }, { openTasksById: new Map([['A', task]]) }).dayMemberships;
  }

  test('are kept while they carry an open task over to Today', () => {
    expect(purgeWithOpenTask([addition])).toEqual([addition]);
  });

  test('are kept for a task that is absent', () => {
    expect(runPurge({ dayMemberships: [addition] }).dayMemberships).toEqual([addition]);
  });

  test('are purged with their finished task', () => {
    const finishedTasks = [buildFinishedTask('A')];

    expect(runPurge({ dayMemberships: [addition] }, { finishedTasks }).dayMemberships).toEqual([]);
  });

  test('are purged once a repeating task has advanced', () => {
    const task = buildTask('A', { recurrence: 'FREQ=DAILY', dueAt: '2027-06-01' });

    expect(purgeWithOpenTask([addition], task)).toEqual([]);
  });

  test('keep a removal until the addition that it ended is purged', () => {
    expect(purgeWithOpenTask([addition, removal])).toEqual([removal]);
    expect(purgeWithOpenTask([removal])).toEqual([]);
  });
});

test('a finished task is purged after 30 days unless a record refers to it', () => {
  const finishedTasks = [buildFinishedTask('A'), buildFinishedTask('X', 29), buildFinishedTask('Y')];

  const result = runPurge({ comparisons: buildComparisons(['A>B']) }, { finishedTasks });

  expect(result.finishedTasks.map(({ id }) => id)).toEqual(['A', 'X']);
});

test('an old review is purged only when it is closed', () => {
  const openReview = { id: 'today', reviewStartedAt: 1, deleted: false, updatedAt: 1, updatedBy: 'phone' };
  const closedReview = { ...openReview, id: 'tomorrow', deleted: true };

  expect(runPurge({}, { reviews: [openReview, closedReview] }).reviews).toEqual([openReview]);
});
