import times from 'lodash/times';

import { DAY_MS } from '@/lib/dates/duration';
import { buildComparisons, buildTask, buildTasks, buildWorkspace } from '@/test/builders';
import { buildChainPairs } from '@/test/ranking/records';
import {
  buildTodayTasks,
  chooseTask,
  getAppRanking,
  getTopTaskButton,
  getWidgetRanking,
  publishAndClose,
  TODAY,
  TOMORROW,
  type WidgetDevice,
} from '@/test/widgets/widgetDevice';
import type { ScopeSnapshot } from '@/types/widgetSnapshot';

import { unpackComparisons } from './packing';
import { MAX_CANDIDATE_COUNT } from './snapshotTasks';

function buildIds(count: number): string[] {
  return times(count, (index) => `task-${String(index).padStart(4, '0')}`);
}

function getSnapshotPairs({ gateways }: WidgetDevice): string[] | undefined {
  const { data }: ScopeSnapshot = JSON.parse(gateways.widget.snapshotFiles.get('scope-today.json') ?? '');
  if (!data?.records) return undefined;
  return unpackComparisons(data.records.comparisons).map(({ winnerId, loserId }) => `${winnerId}>${loserId}`);
}

test('is acyclic when the stored comparisons are not', async () => {
  const device = await publishAndClose({
    tasks: buildTodayTasks(['A', 'B', 'C']),
    comparisons: buildComparisons(['A>B', 'B>C', 'C>A']),
  });

  expect(getSnapshotPairs(device)).toEqual(['B>C', 'C>A']);
});

test('leaves out comparisons that connect no two open tasks', async () => {
  const device = await publishAndClose({
    tasks: buildTodayTasks(['A', 'B']),
    comparisons: buildComparisons(['Finished>A', 'A>B', 'B>Deleted']),
  });

  expect(getSnapshotPairs(device)).toEqual(['A>B']);
});

test('a small scope omits a large graph of other tasks', async () => {
  const otherIds = buildIds(1_200);
  const device = await publishAndClose({
    tasks: [...buildTodayTasks(['A', 'B']), ...buildTasks(otherIds)],
    comparisons: buildComparisons(['A>B', ...buildChainPairs(otherIds)]),
  });

  expect(getSnapshotPairs(device)).toEqual(['A>B']);
});

test('contains no notes', async () => {
  const { gateways } = await publishAndClose({
    tasks: [buildTask('A', { dueAt: TODAY, notes: 'Door code' })],
  });

  expect(gateways.widget.snapshotFiles.get('scope-today.json')).not.toContain('Door code');
});

test('expires before a day that has too many tasks', async () => {
  const { extension } = await publishAndClose({ tasks: buildTasks(buildIds(800), { dueAt: TOMORROW }) });

  jest.advanceTimersByTime(DAY_MS);

  expect(extension.getScopeContent().message?.title).toBe('Open to refresh');
});

test('a widget keeps asking with exactly the maximum of candidates', async () => {
  const { extension } = await publishAndClose({ tasks: buildTodayTasks(buildIds(MAX_CANDIDATE_COUNT)) });

  chooseTask(extension, 'task-0000');

  expect(extension.getScopeContent().pair?.remainingLabel).toBe('498 left');
});

describe('with too many candidates', () => {
  const ids = buildIds(MAX_CANDIDATE_COUNT + 1);
  const tasks = buildTodayTasks(ids);

  test('shows the pair that the app shows', async () => {
    const device = await publishAndClose({ tasks });

    expect(getWidgetRanking(device.extension.getScopeContent())).toEqual(getAppRanking(device));
  });

  test('takes one answer, then asks to open the app', async () => {
    const { extension } = await publishAndClose({ tasks });

    chooseTask(extension, ids[0]);

    expect(extension.getScopeContent().message?.title).toBe('Open to continue');
  });

  test('a day asks for a refresh after midnight', async () => {
    const { extension } = await publishAndClose({ tasks });

    jest.advanceTimersByTime(DAY_MS);

    expect(extension.getScopeContent().message?.title).toBe('Open to refresh');
  });

  test('a workspace keeps its pair after midnight, with current labels', async () => {
    const { extension } = await publishAndClose({ tasks, scopes: [buildWorkspace()] });

    jest.advanceTimersByTime(DAY_MS);

    expect(extension.getScopeContent('workspace-1').pair?.choices[0].due?.text).toBe('1d ovd');
  });

  test('offers the undo before it asks to open the app', async () => {
    const { extension } = await publishAndClose({
      tasks,
      comparisons: buildComparisons(buildChainPairs(ids)),
    });

    extension.tapButton(getTopTaskButton(extension.getScopeContent()));

    expect(extension.getScopeTimeline().entries.slice(0, 2)).toMatchObject([
      { content: { topTask: { isChecked: true } } },
      { content: { message: { title: 'Open to continue' } } },
    ]);
  });
});
