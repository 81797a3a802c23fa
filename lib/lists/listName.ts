import type { ReminderList } from '@/types/reminderList';

function normalizeName(list: ReminderList): string {
  return list.name.trim().toLowerCase();
}

/** Returns `name`, followed by the account when another of `allLists` has the same name as `list`. */
export function formatListName(list: ReminderList, allLists: ReminderList[], name = list.name): string {
  const displayName = name.trim() || 'Untitled list';
  const isAmbiguous = allLists.some(
    (other) => other.id !== list.id && normalizeName(other) === normalizeName(list),
  );
  return isAmbiguous ? `${displayName} (${list.accountName})` : displayName;
}
