import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { removeLeadingEmoji } from '@/lib/text/characters';
import type { ReminderList } from '@/types/reminderList';

import { formatListName } from './listName';

interface ListEntry {
  list: ReminderList;
  /** The list's name without its group's prefix. */
  label: string;
}

export interface ListGroup {
  key: string;
  title: string;
  entries: ListEntry[];
}

interface SplitName {
  prefix: string;
  remainder: string;
}

const SEPARATOR_PATTERN = /:|\/| - /;
const WORD_END_PATTERN = /\s*[:/]| - |\s/;

function splitName(list: ReminderList, pattern: RegExp): SplitName {
  const name = (removeLeadingEmoji(list.name) || list.name).trim();
  const match = pattern.exec(name);
  if (!match) return { prefix: name, remainder: '' };
  return {
    prefix: name.slice(0, match.index).trim(),
    remainder: name.slice(match.index + match[0].length).trim(),
  };
}

function getPrefixKey({ prefix }: SplitName): string {
  return prefix.toLowerCase();
}

function filterByPrefix<Name extends SplitName>(names: Name[], name: SplitName): Name[] {
  return names.filter((other) => getPrefixKey(other) === getPrefixKey(name));
}

function hasSharedPrefix(names: SplitName[], name: SplitName): boolean {
  return name.prefix !== '' && filterByPrefix(names, name).length >= 2;
}

/**
 * Groups lists that share the text before a separator, or else their first word. Groups and lists are in
 * alphabetical order, and the lists without a group come last, under one title.
 */
export function groupLists(lists: ReminderList[]): ListGroup[] {
  const separatedNames = lists.map((list) => ({ list, ...splitName(list, SEPARATOR_PATTERN) }));
  const names = separatedNames.map((name) =>
    hasSharedPrefix(separatedNames, name) ? name : { ...name, ...splitName(name.list, WORD_END_PATTERN) },
  );
  const sortedNames = sortBy(names, getPrefixKey, ({ remainder }) => remainder.toLowerCase());
  const [groupedNames, otherNames] = partition(sortedNames, (name) => hasSharedPrefix(names, name));

  const groups = uniqBy(groupedNames, getPrefixKey).map((name) => ({
    key: `prefix:${getPrefixKey(name)}`,
    title: name.prefix,
    entries: filterByPrefix(groupedNames, name).map(({ list, remainder }) => ({
      list,
      label: formatListName(list, lists, remainder || list.name),
    })),
  }));
  if (otherNames.length === 0) return groups;

  const otherEntries = otherNames.map(({ list }) => ({ list, label: formatListName(list, lists) }));
  return [
    ...groups,
    { key: 'other', title: groups.length > 0 ? 'Other lists' : 'Lists', entries: otherEntries },
  ];
}
