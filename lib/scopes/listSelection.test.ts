import { buildList, buildWorkspace } from '@/test/builders';

import { buildListSelection, getDefaultList, getSelectedLists } from './listSelection';

const HOME = buildList({ id: 'home', name: 'Home' });
const WORK = buildList({ id: 'work', name: 'Work' });
const REMOTE_SELECTION = {
  listIds: ['remote'],
  listLabels: { remote: { name: 'Work', accountName: 'iCloud' } },
};

test('matches a list from another device by name and account', () => {
  expect(getSelectedLists(buildWorkspace(REMOTE_SELECTION), [HOME, WORK])).toEqual([WORK]);
});

test('keeps a reference to a list that this device lacks', () => {
  expect(buildListSelection(buildWorkspace(REMOTE_SELECTION), ['home'], [HOME]).listIds).toEqual([
    'remote',
    'home',
  ]);
});

test('includes a later list in a day that had every list selected', () => {
  const selection = buildListSelection(buildWorkspace({ kind: 'today' }), ['home'], [HOME]);

  expect(getSelectedLists(selection, [HOME, WORK])).toEqual([HOME, WORK]);
});

test('defaults to the list used last', () => {
  expect(getDefaultList(buildWorkspace({ listIds: ['home', 'work'] }), [HOME, WORK], 'work')).toBe(WORK);
});

test('never defaults to a read-only list', () => {
  expect(getDefaultList(buildWorkspace({ listIds: ['home'] }), [{ ...HOME, isWritable: false }, WORK])).toBe(
    WORK,
  );
});
