import times from 'lodash/times';

import { addCalendarDays, getCalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS, MINUTE_MS } from '@/lib/dates/duration';
import { buildActivityTimeline } from '@/lib/widgets/bundleEntry';
import { createDeadlinesSnapshot, createScopeSnapshot } from '@/services/widgets/snapshots';
import { createAppStore } from '@/stores/appStore';
import { buildComparison, buildList, buildTask } from '@/test/builders';
import { createRandom, pickRandomItem } from '@/test/random';
import { generateAcyclicPairs, getIds } from '@/test/ranking/records';
import type { Task } from '@/types/task';
import type { WidgetActionFile } from '@/types/widgetAction';
import type { ActivityContent } from '@/types/widgetContent';

const TAP_INTERVAL_MS = 10_000;

export interface InputSize {
  taskCount: number;
  comparisonCount: number;
  actionCount: number;
  /** The number of answers that are tapped a second time, before the widget redraws. */
  doubleTapCount?: number;
}

/** The arguments that Swift would pass to the script. */
export interface ScriptInput {
  scopeSnapshotJson: string;
  deadlinesSnapshotJson: string;
  actionFilesJson: string;
  now: number;
}

/** Returns an id with the length of a UUID. */
function generateId(getRandom: () => number): string {
  return times(36, () => Math.floor(getRandom() * 16).toString(16)).join('');
}

/** Returns a task due between two days before `now` and five hours after. One in ten repeats. */
function generateTask(index: number, now: number, getRandom: () => number): Task {
  const hasTime = getRandom() < 0.5;
  const dueAt = hasTime
    ? new Date(now + Math.floor(getRandom() * 900 - 600) * MINUTE_MS).toISOString()
    : addCalendarDays(getCalendarDate(now), -Math.floor(getRandom() * 3));
  const recurrence = getRandom() < 0.1 ? 'FREQ=DAILY' : null;
  return buildTask(generateId(getRandom), {
    title: `Réviser le dossier 📁 numéro ${index}`,
    dueAt,
    hasTime,
    recurrence,
  });
}

/** Taps what the live activity shows: #1's circle, or else a random choice. The last tap is at `now`. */
function generateActionFiles(
  snapshotJson: string,
  { actionCount, doubleTapCount = 0 }: InputSize,
  now: number,
  getRandom: () => number,
): string[] {
  const texts: string[] = [];
  for (
    let createdAt = now - (actionCount - 1) * TAP_INTERVAL_MS;
    createdAt <= now;
    createdAt += TAP_INTERVAL_MS
  ) {
    const timeline = JSON.parse(buildActivityTimeline(snapshotJson, JSON.stringify(texts), createdAt));
    const { topTask, pair }: ActivityContent = timeline.entries[0].content;
    const target = topTask ?? (pair && pickRandomItem(pair.choices, getRandom));
    if (!target) break;
    const { kind, payload } = target.button;
    const file: WidgetActionFile = { id: generateId(getRandom), kind, payload, source: 'widget', createdAt };
    texts.push(JSON.stringify(file));
    if (texts.length < 2 * doubleTapCount) texts.push(JSON.stringify({ ...file, id: generateId(getRandom) }));
  }
  return texts;
}

/** Returns the snapshots that the app publishes for a generated Today, and taps made on them. */
export function generateScriptInput(size: InputSize, seed: number, now: number): ScriptInput {
  const getRandom = createRandom(seed);
  const fetchedTasks = times(size.taskCount, (index) => generateTask(index, now, getRandom));
  const pairs = generateAcyclicPairs(getIds(fetchedTasks), size.comparisonCount, getRandom);
  const comparisons = pairs.map((pair, index) => buildComparison(pair, { createdAt: now - DAY_MS + index }));
  const store = createAppStore({ getNow: () => now, createId: () => generateId(getRandom) });
  store.setState({
    permissionStatus: 'granted',
    hasFetchedTasks: true,
    lists: [buildList()],
    fetchedTasks,
    comparisons,
  });

  const scopeSnapshotJson = JSON.stringify(createScopeSnapshot(store.getState(), 'today'));
  return {
    scopeSnapshotJson,
    deadlinesSnapshotJson: JSON.stringify(createDeadlinesSnapshot(store.getState())),
    actionFilesJson: JSON.stringify(generateActionFiles(scopeSnapshotJson, size, now, getRandom)),
    now,
  };
}
