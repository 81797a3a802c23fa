import { getStorageKey } from '@/services/persistence/storedField';
import { encodeStoredValue } from '@/services/persistence/storedValue';
import { buildComparisons } from '@/test/builders';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import type { PermissionStatus } from '@/types/permissionStatus';

import type { GeneratedCounts } from './generatedTasks';
import type { AnswerHistory } from './sampleRanking';

export interface Scenario {
  description: string;
  /** Defaults to `granted`. */
  permissionStatus?: PermissionStatus;
  /** Defaults to true. */
  hasSampleTasks?: boolean;
  /** Whether the app has stored an earlier fetch. Defaults to true when permission is granted. */
  hasFetchedTasks?: boolean;
  /** Tasks added to the sample tasks, in additional lists. */
  generatedCounts?: GeneratedCounts;
  /** Also adds the three sample workspaces. */
  answers?: AnswerHistory;
  /** Runs at every launch. */
  injectFaults?: (gateways: FakeGateways) => void;
}

const RANKED_ANSWERS = { today: {}, 'client-work': {}, 'house-move': { answerCount: 3 }, personal: {} };

const CYCLIC_COMPARISONS = buildComparisons([
  'book-the-dentist>send-the-revised-proposal',
  'send-the-revised-proposal>return-the-library-books',
  'return-the-library-books>book-the-dentist',
]);

export const SCENARIOS = {
  onboarding: { description: 'A new install', permissionStatus: 'undetermined' },
  denied: { description: 'Access to Reminders is off', permissionStatus: 'denied' },
  empty: { description: 'No reminders', hasSampleTasks: false },
  'no-lists': {
    description: 'Three workspaces, but no reminder lists',
    answers: RANKED_ANSWERS,
    injectFaults: ({ reminders }) => reminders.importState({ lists: [], tasks: [] }),
  },
  unranked: { description: 'Eight tasks today, no answers' },
  confirmed: { description: 'Today has its #1 and asks about #2', answers: { today: { answerCount: 7 } } },
  ranked: { description: 'Today’s top 3 and three workspaces', answers: RANKED_ANSWERS },
  stale: {
    description: 'Old answers that Priority Health reports',
    answers: { today: {}, tomorrow: { ageInDays: 21 } },
  },
  cycle: {
    description: 'The stored comparisons form a cycle, and iCloud never responds',
    injectFaults: ({ storage, cloudSync }) => {
      storage.items.set(getStorageKey('comparisons'), encodeStoredValue(CYCLIC_COMPARISONS));
      // A sync removes cycles, even when it fails.
      cloudSync.getItems = () => new Promise(() => {});
    },
  },
  slow: {
    description: 'Reminders takes 4 seconds to respond',
    hasFetchedTasks: false,
    injectFaults: ({ reminders }) => reminders.faults.add({ kind: 'delay', delayMs: 4_000 }),
  },
  hanging: {
    description: 'Three workspaces, and the first fetch never returns',
    hasFetchedTasks: false,
    answers: RANKED_ANSWERS,
    injectFaults: ({ reminders }) => reminders.faults.add({ kind: 'hang' }),
  },
  failing: {
    description: 'Reminders fails after an earlier fetch',
    answers: RANKED_ANSWERS,
    injectFaults: ({ reminders }) => reminders.faults.add({ kind: 'error' }),
  },
  unavailable: {
    description: 'Reminders fails from the first fetch',
    hasFetchedTasks: false,
    injectFaults: ({ reminders }) => reminders.faults.add({ kind: 'error' }),
  },
  corrupt: {
    description: 'The stored comparisons are invalid',
    injectFaults: ({ storage }) => storage.items.set(getStorageKey('comparisons'), 'invalid JSON'),
  },
  downgraded: {
    description: 'A newer version wrote the stored data',
    injectFaults: ({ storage }) => storage.items.set(getStorageKey('preferences'), '{"version":2}'),
  },
  unreadable: {
    description: 'Storage cannot be read',
    injectFaults: ({ storage }) => {
      storage.shouldFailReads = true;
    },
  },
  busy: {
    description: '350 reminders in 14 lists, 40 overdue',
    generatedCounts: { totalCount: 320, overdueCount: 39, dueTodayCount: 5 },
  },
  huge: {
    description: '5,000 reminders, nearly all due today',
    generatedCounts: { totalCount: 4_970, overdueCount: 0, dueTodayCount: 4_970 },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: unknown): name is ScenarioName {
  return typeof name === 'string' && Object.keys(SCENARIOS).includes(name);
}
