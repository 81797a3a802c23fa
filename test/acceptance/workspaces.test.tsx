import { fireEvent, screen } from '@testing-library/react-native';

import * as rankingModule from '@/lib/ranking/computeRanking';
import { createWorkspace, deleteWorkspace } from '@/stores/actions/scopes';
import { selectWorkspaces } from '@/stores/selectors/scopes';
import { answerPairs } from '@/test/answerPairs';
import { buildList, buildTasks, DEFAULT_LIST_ID } from '@/test/builders';
import {
  applyExternalChange,
  enterText,
  getLastAlert,
  pressAlertButton,
  pressButton,
  pressCheckbox,
  pressMenuItem,
  pressTab,
  submitWithButton,
} from '@/test/interactions';
import { answerUntilConfirmed, chooseTask, getChoiceTitles, getTopTaskTitle } from '@/test/rankingScreen';
import { renderWithReminders, TODAY } from '@/test/renderWithReminders';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function renderWorkspaces(tasks = buildTasks(['A', 'B', 'C'], { dueAt: TODAY })) {
  const app = await renderWithReminders('/workspaces', { tasks });
  await applyExternalChange(() =>
    createWorkspace(app.store, { name: 'Thesis', description: null, k: 3, listIds: [DEFAULT_LIST_ID] }),
  );
  return { ...app, scopeId: selectWorkspaces(app.store.getState())[0].id };
}

async function renderValidForm() {
  const app = await renderWithReminders('/workspace-form');
  await enterText('Name', 'Thesis');
  await pressCheckbox(/^Reminders/);
  return app;
}

async function pressCardMenuItem(label: string) {
  fireEvent(screen.getByText('Thesis'), 'longPress');
  await pressMenuItem(label);
}

test('check 3: a workspace of five tasks with K = 1 asks until one has beaten the other four', async () => {
  await renderWithReminders('/workspaces', { tasks: buildTasks(['A', 'B', 'C', 'D', 'E']) });
  await pressButton('New workspace');
  await enterText('Name', 'Thesis');
  await pressButton('Decrease priority count');
  await pressButton('Decrease priority count');
  await pressCheckbox(/^Reminders/);
  await submitWithButton('Save');
  await pressButton(/Thesis/);

  const answerCount = await answerUntilConfirmed(['D', 'B', 'E', 'A', 'C']);

  expect(answerCount).toBe(4);
  expect(getTopTaskTitle()).toBe('D');
  expect(getChoiceTitles()).toEqual([]);
});

describe('the list', () => {
  test('counts the comparisons left before #1 is confirmed', async () => {
    await renderWorkspaces();

    expect(screen.getByText('2 comparisons left')).toBeOnTheScreen();
  });

  test('shows the confirmed #1', async () => {
    const { store } = await renderWorkspaces();

    await applyExternalChange(() => answerPairs(store, ['B>A', 'B>C']));

    expect(screen.getByText('B')).toBeOnTheScreen();
  });

  test('says when the lists of a workspace were deleted elsewhere', async () => {
    const { reminders } = await renderWorkspaces();

    await applyExternalChange(() =>
      reminders.importState({ lists: [buildList({ id: 'home', name: 'Home' })], tasks: [] }),
    );

    expect(screen.getByText('Its lists aren’t on this device')).toBeOnTheScreen();
  });

  test('does not rank its workspaces while another tab is focused', async () => {
    const { scopeId, services } = await renderWorkspaces();
    services.widgets.stop();
    await pressTab('Today');
    const computeRanking = jest.spyOn(rankingModule, 'computeRanking');

    await chooseTask(getChoiceTitles()[0]);

    const rankedScopeIds = computeRanking.mock.calls.map(([input]) => input.scopeId);
    expect(rankedScopeIds).toContain('today');
    expect(rankedScopeIds).not.toContain(scopeId);
  });

  test('deletes a workspace after confirmation and keeps its reminders', async () => {
    const { reminders } = await renderWorkspaces();

    await pressCardMenuItem('Delete workspace');
    await pressAlertButton('Delete');

    expect(screen.getByText('No workspaces yet')).toBeOnTheScreen();
    expect(reminders.getOpenTasks()).toHaveLength(3);
  });
});

describe('the form', () => {
  test.each([
    ['Give your workspace a name.', 'Name', '   '],
    ['Use 60 characters or fewer. This has 61.', 'Name', FAMILY_EMOJI.repeat(61)],
    ['Use 300 characters or fewer. This has 301.', 'Description', 'a'.repeat(301)],
  ])('refuses to save with "%s"', async (expectedError, label, text) => {
    const { store } = await renderValidForm();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(selectWorkspaces(store.getState())).toEqual([]);
  });

  test('requires a list', async () => {
    await renderValidForm();

    await pressCheckbox(/^Reminders/);

    expect(screen.getByText('Choose at least one list.')).toBeOnTheScreen();
  });

  test('counts an emoji as one character and ignores surrounding spaces', async () => {
    const { store } = await renderValidForm();
    const [name, description] = [FAMILY_EMOJI.repeat(60), FAMILY_EMOJI.repeat(300)];
    await enterText('Name', ` ${name} `);
    await enterText('Description', ` ${description} `);

    await pressButton('Save');

    expect(selectWorkspaces(store.getState())).toMatchObject([{ name, description, k: 3 }]);
  });

  test('saves an edited name', async () => {
    await renderWorkspaces();
    await pressCardMenuItem('Edit workspace');

    await enterText('Name', 'עבודת גמר');
    await submitWithButton('Save');

    expect(screen.getByText('עבודת גמר')).toBeOnTheScreen();
    expect(screen.getByText('1 workspace')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await renderValidForm();

    await pressButton('Cancel');

    expect(getLastAlert()?.title).toBe('Discard your changes?');
  });

  test('returns to the list after deleting the open workspace', async () => {
    const { getPathname } = await renderWorkspaces();
    await pressButton(/Thesis/);
    await pressButton('Edit');
    await enterText('Name', 'Unsaved name');

    await pressButton('Delete workspace');
    await pressAlertButton('Delete');

    expect(getPathname()).toBe('/workspaces');
  });

  test('creates the workspace again when it was deleted elsewhere', async () => {
    const { store, scopeId } = await renderWorkspaces();
    await pressCardMenuItem('Edit workspace');
    await enterText('Name', 'Dissertation');

    await applyExternalChange(() => deleteWorkspace(store, scopeId));
    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
    await submitWithButton('Save');

    expect(selectWorkspaces(store.getState())).toMatchObject([{ name: 'Dissertation' }]);
  });

  test.each(['unknown', 'today'])('shows the not-found state for scopeId=%s', async (scopeId) => {
    await renderWithReminders(`/workspace-form?scopeId=${scopeId}`);

    expect(screen.getByText('Workspace not found')).toBeOnTheScreen();
  });
});
