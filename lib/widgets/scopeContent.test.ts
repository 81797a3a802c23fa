import { buildComparisons, buildList, buildTask, buildWorkspace } from '@/test/builders';
import { buildDueDate } from '@/test/timeZone';
import {
  buildTodayTasks,
  chooseTask,
  completeTopTask,
  publishAndClose,
  TODAY,
} from '@/test/widgets/widgetDevice';

const tasks = buildTodayTasks(['A', 'B', 'C']);

describe('before #1 is confirmed', () => {
  test('shows a pair and no task as #1', async () => {
    const { extension } = await publishAndClose({ tasks });

    expect(extension.getScopeContent()).toMatchObject({
      topTask: null,
      rows: [],
      pair: { heading: 'Which matters more?', remainingLabel: '2 left', choices: [{ id: 'A' }, { id: 'B' }] },
    });
  });

  test('the inline widget counts the remaining comparisons', async () => {
    const { extension } = await publishAndClose({ tasks });

    expect(extension.getScopeContent().inlineText).toBe('2 comparisons left');
  });

  test('an answer advances the gauge', async () => {
    const { extension } = await publishAndClose({ tasks });

    chooseTask(extension, 'A');

    expect(extension.getScopeContent().pair?.gauge).toMatchObject({ valueLabel: '1', progress: 0.5 });
  });

  test('shows a pair when the scope compares four at a time', async () => {
    const { extension } = await publishAndClose({
      tasks: buildTodayTasks([...'ABCDEFGHIJKL']),
      scopes: [buildWorkspace({ choiceCount: 4 })],
    });

    expect(extension.getScopeContent('workspace-1').pair?.choices).toHaveLength(2);
  });
});

describe('once #1 is confirmed', () => {
  const comparisons = buildComparisons(['A>B', 'A>C']);

  test('shows #1 and the pair for the next slot', async () => {
    const { extension } = await publishAndClose({ tasks, comparisons });

    expect(extension.getScopeContent()).toMatchObject({
      inlineText: 'A',
      topTask: { id: 'A', rankLabel: '1' },
      pair: { heading: 'Which is #2?' },
    });
  });

  test('lists the tasks outside the top K without a rank', async () => {
    const { extension } = await publishAndClose({ tasks, comparisons, scopes: [buildWorkspace({ k: 1 })] });

    expect(extension.getScopeContent('workspace-1').rows).toMatchObject([
      { id: 'B', rankLabel: null },
      { id: 'C', rankLabel: null },
    ]);
  });
});

test.each([
  ['2027-01-07', 'Number 1, Taxes, Finance, 1 day overdue'],
  [TODAY, 'Number 1, Taxes, Finance, due today'],
  [`${TODAY}T10:26`, 'Number 1, Taxes, Finance, due in 45 minutes'],
])('the accessibility label spells out the due date %s', async (due, expectedLabel) => {
  const { extension } = await publishAndClose({
    tasks: [buildTask('Taxes', buildDueDate(due))],
    lists: [buildList({ name: 'Finance' })],
  });

  expect(extension.getScopeContent().topTask?.accessibilityLabel).toBe(expectedLabel);
});

test('the link of a task encodes its id', async () => {
  const { extension } = await publishAndClose({ tasks: buildTodayTasks(['x://a/b?c=d&e']) });

  expect(extension.getScopeContent().topTask?.url).toBe(
    'foremost:///task?taskId=x%3A%2F%2Fa%2Fb%3Fc%3Dd%26e',
  );
});

test('the link of a workspace opens that workspace', async () => {
  const { extension } = await publishAndClose({ scopes: [buildWorkspace()] });

  expect(extension.getScopeContent('workspace-1').url).toBe('foremost:///workspaces/workspace-1');
});

describe('without candidates', () => {
  test('an empty day shows the no-tasks message', async () => {
    const { extension } = await publishAndClose();

    expect(extension.getScopeContent().message?.title).toBe('No tasks yet');
  });

  test('a day that was finished in the widget shows the all-done message', async () => {
    const { extension } = await publishAndClose({ tasks: buildTodayTasks(['A']) });

    completeTopTask(extension);

    expect(extension.getScopeContent().message?.title).toBe('All done for today');
  });

  test('a workspace with only future occurrences counts them', async () => {
    const { extension } = await publishAndClose({
      tasks: [buildTask('A', { dueAt: '2027-02-01', recurrence: 'FREQ=MONTHLY' })],
      scopes: [buildWorkspace()],
    });

    expect(extension.getScopeContent('workspace-1').message?.detail).toBe('1 task coming up.');
  });

  test('a day with only deferred tasks counts them', async () => {
    const { extension } = await publishAndClose({
      tasks: [buildTask('A', { ...buildDueDate(`${TODAY}T20:00`), recurrence: 'FREQ=DAILY' })],
    });

    expect(extension.getScopeContent().message?.detail).toBe('1 task later today.');
  });
});

test.each([
  ['missing', ''],
  ['unreadable', '{"version":1,"da'],
  ['from another app version', '{"version":2,"data":{}}'],
])('asks to open the app when the snapshot is %s', async (_, text) => {
  const { extension, gateways } = await publishAndClose({ tasks });

  gateways.widget.snapshotFiles.set('scope-today.json', text);

  expect(extension.getScopeContent().message?.title).toBe('Open Foremost');
});
