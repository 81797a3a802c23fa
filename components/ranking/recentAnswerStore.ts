import { createStore } from 'zustand/vanilla';

import type { Task } from '@/types/task';

interface RecentAnswer {
  /** The index of the pressed choice, or null for a tie. */
  choiceIndex: number | null;
  winner: Task;
}

export type RecentAnswerStore = ReturnType<typeof createRecentAnswerStore>;

/** Holds a screen's answer during the input lock. A context would make React visit every row on each change. */
export function createRecentAnswerStore() {
  return createStore<{ recentAnswer: RecentAnswer | null }>(() => ({ recentAnswer: null }));
}
