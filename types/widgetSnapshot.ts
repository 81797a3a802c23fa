import type { DayMembership } from './dayMembership';
import type { ReminderList } from './reminderList';
import type { Scope } from './scope';
import type { Task } from './task';
import type { DeadlinesContent, ScopeContent } from './widgetContent';

/**
 * Swift passes a snapshot file to the script as text. Only when the evaluation fails does it decode the file,
 * without `data`, to show `openAppContent` if an action file's id is missing from `appliedActionIds`, and
 * `currentContent` otherwise.
 */
export interface WidgetSnapshot<Data, Content> {
  version: number;
  /** The actions whose effect the snapshot includes. Their files may still exist. */
  appliedActionIds: string[];
  /** The content at the time of publishing. */
  currentContent: Content;
  openAppContent: Content;
  /** Null without the reminders permission, and when the scope exceeds the extension's limits. */
  data: Data | null;
}

export interface ScopeData {
  scope: Scope;
  lists: ReminderList[];
  tasks: Task[];
  dayMemberships: DayMembership[];
}

export interface DeadlinesData {
  lists: ReminderList[];
  tasks: Task[];
}

/** The file `scope-<scopeId>.json`. */
export type ScopeSnapshot = WidgetSnapshot<ScopeData, ScopeContent>;

/** The file `deadlines.json`. */
export type DeadlinesSnapshot = WidgetSnapshot<DeadlinesData, DeadlinesContent>;

/** The file `index.json`. */
export interface SnapshotIndex {
  /** The options of the widget's configuration, in display order. The default is the id `today`. */
  scopes: Pick<Scope, 'id' | 'name'>[];
  appliedActionIds: string[];
}
