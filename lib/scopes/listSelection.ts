import type { ReminderList } from '@/types/reminderList';
import type { Scope } from '@/types/scope';

type ListSelection = Pick<Scope, 'listIds' | 'listLabels' | 'includesAllLists'>;

/** Matches by id, then by name and account, because a list can have another id on another device. */
function findReferencedList(
  scope: ListSelection,
  listId: string,
  lists: ReminderList[],
): ReminderList | undefined {
  const label = scope.listLabels[listId];
  return (
    lists.find((list) => list.id === listId) ??
    lists.find((list) => list.name === label?.name && list.accountName === label.accountName)
  );
}

export function getSelectedLists(scope: ListSelection, lists: ReminderList[]): ReminderList[] {
  if (scope.includesAllLists) return lists;
  const referencedLists = scope.listIds.map((listId) => findReferencedList(scope, listId, lists));
  return lists.filter((list) => referencedLists.includes(list));
}

/** Returns the selection fields for `selectedListIds`, keeping references to lists that only another device has. */
export function buildListSelection(
  scope: Scope,
  selectedListIds: string[],
  lists: ReminderList[],
): ListSelection {
  const unresolvedLabels = Object.entries(scope.listLabels).filter(
    ([listId]) => !findReferencedList(scope, listId, lists),
  );
  const selectedLabels = lists
    .filter((list) => selectedListIds.includes(list.id))
    .map(({ id, name, accountName }) => [id, { name, accountName }] as const);
  const listLabels = Object.fromEntries([...unresolvedLabels, ...selectedLabels]);
  return {
    listIds: Object.keys(listLabels),
    listLabels,
    includesAllLists: scope.kind !== 'workspace' && selectedLabels.length === lists.length,
  };
}

/** Returns the list for a new reminder: the last one used if still selected, a selected one, or any writable one. */
export function getDefaultList(
  scope: Scope,
  lists: ReminderList[],
  lastAddListId?: string,
): ReminderList | undefined {
  const writableLists = getSelectedLists(scope, lists).filter((list) => list.isWritable);
  return (
    writableLists.find((list) => list.id === lastAddListId) ??
    writableLists[0] ??
    lists.find((list) => list.isWritable)
  );
}
