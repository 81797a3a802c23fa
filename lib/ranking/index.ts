export {
  cleanUpComparisons,
  deleteComparisons,
  finishReview,
  markFinishedComparisons,
  recordComparison,
  recordComparisons,
} from './cleanup';
export { computeRanking, findUndefeatedTasks, MAX_PRIORITY_COUNT } from './computeRanking';
export { getEffectiveComparisons } from './conflicts';
export { createComparison } from './createComparison';
export { createComparisonEstimator } from './estimate';
export { explainTopTask, findIntermediateTaskIds } from './explanation';
export type { ExplanationRow } from './explanation';
export { findBuriedTasks, findCycles, findWeakTopTask } from './health';
export type { BuriedTask, WeakTopTask } from './health';
export { compareNewestFirst, sortByTieOrder } from './order';
export { findReachableIds } from './reachability';
export type { Ranking, RankingInput } from './types';
export { carriesPath, getVisibleComparisons, isInOpenReview } from './visibility';
