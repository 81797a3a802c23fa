import { PERSISTED_FIELDS, type PersistedState } from '@/services/persistence/persistedFields';
import { getStorageKey } from '@/services/persistence/storedField';
import { encodeStoredValue } from '@/services/persistence/storedValue';
import type { FakeRemindersState } from '@/test/fakes/FakeRemindersGateway';

import { generateTasks } from './generatedTasks';
import { EXTRA_LISTS, SAMPLE_LISTS, SHARED_LIST_IDS } from './sampleLists';
import { SAMPLE_SCOPES, simulateAnswers } from './sampleRanking';
import { buildSampleTasks } from './sampleTasks';
import type { Scenario } from './scenarios';

export interface ScenarioData {
  reminders: Partial<FakeRemindersState>;
  storageItems: Record<string, string>;
}

function encodeState(state: Partial<PersistedState>): Record<string, string> {
  const fields = PERSISTED_FIELDS.filter((field) => field in state);
  return Object.fromEntries(fields.map((field) => [getStorageKey(field), encodeStoredValue(state[field])]));
}

/** Returns the contents of the reminders store and of the app's storage at the start of `scenario`. */
export function buildScenarioData(scenario: Scenario, now: number): ScenarioData {
  const {
    permissionStatus = 'granted',
    hasSampleTasks = true,
    hasFetchedTasks = permissionStatus === 'granted',
    generatedCounts,
    answers,
  } = scenario;
  const lists = generatedCounts ? [...SAMPLE_LISTS, ...EXTRA_LISTS] : SAMPLE_LISTS;
  const tasks = [
    ...(hasSampleTasks ? buildSampleTasks(now) : []),
    ...(generatedCounts ? generateTasks(generatedCounts, lists, now) : []),
  ];

  return {
    reminders: { lists, sharedListIds: SHARED_LIST_IDS, tasks, permissionStatus },
    storageItems: encodeState({
      permissionStatus,
      ...(hasFetchedTasks && { hasFetchedTasks, lists, fetchedTasks: tasks }),
      ...(answers && { scopes: SAMPLE_SCOPES, comparisons: simulateAnswers(answers, tasks, lists, now) }),
    }),
  };
}
