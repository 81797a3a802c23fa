// The Swift tests read the same files. To rewrite them: UPDATE_FIXTURES=1 npx jest swiftFixtures

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseActionFile } from '@/lib/widgets/actionFile';
import { buildComparisons, buildList, buildTask } from '@/test/builders';
import { buildDueDate, setTimeZone } from '@/test/timeZone';

import { getTopTaskButton, publishAndClose, TODAY, type WidgetDevice } from './widgetDevice';

function getFixturePath(fileName: string): string {
  return path.join(__dirname, '../fixtures/widgets', fileName);
}

function readSnapshot({ gateways }: WidgetDevice, fileName: string): unknown {
  return JSON.parse(gateways.widget.snapshotFiles.get(fileName) ?? '');
}

/** Today has two confirmed slots and a pair for the third, and its #1 has just been completed. */
async function publishSampleDay(): Promise<WidgetDevice> {
  setTimeZone('UTC');
  const device = await publishAndClose({
    lists: [buildList({ name: 'Finance', color: '#F59E0B' })],
    tasks: [
      buildTask('tax-return', { title: 'File the quarterly tax return', dueAt: '2027-01-07' }),
      buildTask('proposal', { title: 'Send the revised proposal', ...buildDueDate(`${TODAY}T07:00`) }),
      buildTask('dentist', { title: 'Book the dentist 🦷', notes: 'Ask about Thursday', dueAt: TODAY }),
      buildTask('passport', { title: 'Renew the passport', dueAt: TODAY }),
    ],
    comparisons: buildComparisons(['tax-return>proposal', 'proposal>dentist', 'proposal>passport']),
  });
  device.extension.tapButton(getTopTaskButton(device.extension.getScopeContent()));
  return device;
}

test.each<[string, (device: WidgetDevice) => unknown]>([
  ['scopeTimeline.json', ({ extension }) => extension.getScopeTimeline()],
  ['deadlinesTimeline.json', ({ extension }) => extension.getDeadlinesTimeline()],
  ['activityTimeline.json', ({ extension }) => extension.getActivityTimeline()],
  ['scopeSnapshot.json', (device) => readSnapshot(device, 'scope-today.json')],
  ['deadlinesSnapshot.json', (device) => readSnapshot(device, 'deadlines.json')],
  ['index.json', (device) => readSnapshot(device, 'index.json')],
])('%s is what the TypeScript produces', async (fileName, getValue) => {
  const text = `${JSON.stringify(getValue(await publishSampleDay()), null, 2)}\n`;
  if (process.env.UPDATE_FIXTURES) writeFileSync(getFixturePath(fileName), text);

  expect(text).toBe(readFileSync(getFixturePath(fileName), 'utf8'));
});

test('reads the action file that Swift writes', () => {
  const text = readFileSync(getFixturePath('swiftAction.json'), 'utf8');

  expect(parseActionFile(text)).toEqual({
    id: '6F9619FF-8B86-4011-B42D-00C04FC964FF',
    kind: 'complete',
    source: 'widget',
    createdAt: 1_799_400_000_000,
    payload: { taskId: 'tax-return', dueAt: '2027-01-07' },
  });
});
