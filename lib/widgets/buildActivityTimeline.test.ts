import { buildComparisons, buildList, buildTask, buildTasks, buildWorkspace } from '@/test/builders';
import { buildDueDate, parseLocalTime } from '@/test/timeZone';
import { buildTodayTasks, getTopTaskButton, publishAndClose, TODAY } from '@/test/widgets/widgetDevice';

const tasks = buildTodayTasks(['A', 'B', 'C', 'D']);
const comparisons = buildComparisons(['A>B', 'B>C', 'B>D']);

test('shows the pair until #1 is confirmed', async () => {
  const { extension } = await publishAndClose({ tasks });

  expect(extension.getActivityTimeline().entries).toMatchObject([
    {
      content: {
        topTask: null,
        pair: { remainingLabel: '3 left' },
        island: { trailingLabel: { text: '3 left' } },
      },
    },
  ]);
});

test('shows #1 and names #2, without the pair of a later slot', async () => {
  const { extension } = await publishAndClose({ tasks, comparisons });

  expect(extension.getActivityTimeline().entries).toMatchObject([
    { content: { heading: 'Focus · Today', topTask: { id: 'A' }, pair: null, footer: 'Next: B' } },
  ]);
});

test('has a second entry for the end of the undo interval', async () => {
  const { extension } = await publishAndClose({ tasks, comparisons });

  extension.tapButton(getTopTaskButton(extension.getScopeContent()));

  expect(extension.getActivityTimeline().entries).toMatchObject([
    { content: { topTask: { id: 'A', isChecked: true } } },
    { date: Date.now() + 5_000, content: { topTask: { id: 'B' } } },
  ]);
});

test('shows a due time of today as a time of day, which cannot become outdated', async () => {
  const { extension } = await publishAndClose({ tasks: [buildTask('A', buildDueDate(`${TODAY}T15:00`))] });

  const [{ content }] = extension.getActivityTimeline().entries;

  expect(content.topTask?.due?.clockTime).toBe(parseLocalTime(`${TODAY}T15:00`));
});

describe.each([
  ['emoji', '👨‍👩‍👧‍👦'.repeat(500)],
  ['characters that JSON escapes', '"\u0001/'.repeat(500)],
  ['one very long grapheme', `e${'\u0301'.repeat(3_000)}`],
])('with titles and names of %s, and 150-character task ids', (_, text) => {
  const ids = ['A', 'B'].map((prefix) => prefix.padEnd(150, 'MkAGI2/+'));

  test.each([
    ['a pair', []],
    ['#1', [ids.join('>')]],
  ])('%s encodes to under 4 KB', async (_state, pairs) => {
    const workspace = buildWorkspace({ id: 'w'.repeat(36), name: text });
    const { extension } = await publishAndClose({
      tasks: buildTasks(ids, { title: text, dueAt: '2027-01-01' }),
      lists: [buildList({ name: text, accountName: text }), buildList({ id: 'list-2', name: text })],
      scopes: [workspace],
      comparisons: buildComparisons(pairs),
    });

    const [{ content }] = extension.getActivityTimeline(workspace.id).entries;
    const encodedText = JSON.stringify([{ scopeId: workspace.id }, content]).replaceAll('/', '\\/');

    expect(content.message).toBeNull();
    expect(Buffer.byteLength(encodedText)).toBeLessThan(4_096);
  });
});
