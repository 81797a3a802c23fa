import type { CompleteAction } from '@/types/widgetAction';

import { getEffectiveActions } from './pendingActions';

function buildTap(
  createdAt: number,
  kind: CompleteAction['kind'] = 'complete',
  taskId = 'A',
): CompleteAction {
  return { id: `tap-${createdAt}`, kind, source: 'widget', createdAt, payload: { taskId, dueAt: null } };
}

test.each<[string, CompleteAction[], number[]]>([
  ['a second tap just within 5 s undoes the first', [buildTap(0), buildTap(4_999, 'undoComplete')], []],
  ['a second tap at 5 s is too late', [buildTap(0), buildTap(5_000, 'undoComplete')], [0]],
  ['a second tap before the widget redraws is also an undo', [buildTap(0), buildTap(300)], []],
  ['a late tap on a stale circle does not complete twice', [buildTap(0), buildTap(60_000)], [0]],
  ['two late taps do not undo a final completion', [buildTap(0), buildTap(60_000), buildTap(61_000)], [0]],
  ['a third tap completes again', [buildTap(0), buildTap(1_000, 'undoComplete'), buildTap(2_000)], [2_000]],
  ['an undo without a completion does nothing', [buildTap(0, 'undoComplete')], []],
  ['a tap on another task is not an undo', [buildTap(0), buildTap(1_000, 'complete', 'B')], [0, 1_000]],
  ['the timestamps decide the order', [buildTap(1_000, 'undoComplete'), buildTap(0)], []],
])('%s', (_, taps, expectedTimestamps) => {
  expect(getEffectiveActions(taps, []).map(({ createdAt }) => createdAt)).toEqual(expectedTimestamps);
});

test('leaves out applied actions', () => {
  expect(getEffectiveActions([buildTap(0)], ['tap-0'])).toEqual([]);
});
