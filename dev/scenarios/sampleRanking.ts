import sortBy from 'lodash/sortBy';

import { DAY_MS, HOUR_MS } from '@/lib/dates/duration';
import { computeRanking } from '@/lib/ranking';
import { getScopeTasks } from '@/lib/scopes/scopeTasks';
import { initialRecordsSlice } from '@/stores/slices/recordsSlice';
import { buildComparison, buildWorkspace } from '@/test/builders';
import type { Comparison } from '@/types/comparison';
import type { ReminderList } from '@/types/reminderList';
import type { Task } from '@/types/task';

const ANSWER_INTERVAL_MS = 20_000;

export const SAMPLE_SCOPES = [
  ...initialRecordsSlice.scopes,
  ...[
    {
      id: 'client-work',
      name: 'Client work',
      description: 'What pays the bills',
      listIds: ['clients', 'admin'],
    },
    { id: 'house-move', name: 'House move', description: 'Keys in six weeks', listIds: ['moving'] },
    {
      id: 'personal',
      name: 'Personal',
      description: 'Health, money, family',
      listIds: ['finance', 'home', 'errands', 'health'],
    },
  ].map((fields) => buildWorkspace(fields)),
];

/** The answers given in each scope, by scope id. `answerCount` defaults to every answer that the scope asks for. */
export type AnswerHistory = Record<string, { answerCount?: number; ageInDays?: number } | undefined>;

/** Answers the app's own questions as a user would who prefers the earlier task of `tasks`. */
export function simulateAnswers(history: AnswerHistory, tasks: Task[], lists: ReminderList[], now: number) {
  let comparisons: Comparison[] = [];

  for (const scope of SAMPLE_SCOPES) {
    const { answerCount = Infinity, ageInDays = 0 } = history[scope.id] ?? { answerCount: 0 };
    const { candidates } = getScopeTasks({ scope, tasks, lists, dayMemberships: [], finishedTasks: [], now });

    for (let index = 0; index < answerCount; index += 1) {
      const { nextChoices } = computeRanking({ candidates, comparisons, k: scope.k });
      if (nextChoices.length === 0) break;
      const [winner, loser] = sortBy(nextChoices, (task) => tasks.indexOf(task));
      const createdAt = now - ageInDays * DAY_MS - HOUR_MS + comparisons.length * ANSWER_INTERVAL_MS;
      comparisons = [
        ...comparisons,
        buildComparison(`${winner.id}>${loser.id}`, { scopeId: scope.id, createdAt }),
      ];
    }
  }
  return comparisons;
}
