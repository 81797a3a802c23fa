import type { WidgetSnapshot } from '@/types/widgetSnapshot';

import { parseJsonObject } from './json';

/** After an app update the extension can find files of the previous version, which it must not interpret. */
export const SNAPSHOT_VERSION = 1;
export const INDEX_FILE_NAME = 'index.json';
export const DEADLINES_FILE_NAME = 'deadlines.json';

export function getScopeFileName(scopeId: string): string {
  return `scope-${scopeId}.json`;
}

/** Returns a snapshot that holds no reminders and always shows `content`. */
export function buildClearedSnapshot<Content>(content: Content): WidgetSnapshot<never, Content> {
  return {
    version: SNAPSHOT_VERSION,
    appliedActionIds: [],
    currentContent: content,
    openAppContent: content,
    data: null,
  };
}

/** The app writes each file atomically, so one that parses and has the current version is complete. */
export function parseSnapshot<Snapshot>(text: string): Snapshot | null {
  const snapshot = parseJsonObject(text);
  return snapshot?.version === SNAPSHOT_VERSION ? (snapshot as Snapshot) : null;
}

export function parseAppliedActionIds(indexText: string | null): string[] {
  const appliedActionIds = parseJsonObject(indexText)?.appliedActionIds;
  return Array.isArray(appliedActionIds) ? appliedActionIds : [];
}
