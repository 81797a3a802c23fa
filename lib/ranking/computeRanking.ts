import { eliminateNodes, startElimination } from './elimination';
import type { GraphNode, NodePredicate } from './graph';
import { selectChoices } from './nextChoices';
import { sortByTieOrder } from './order';
import type { Candidate, CandidateInput, Ranking, RankingInput } from './types';
import { buildAcyclicGraph } from './visibility';

export const MAX_PRIORITY_COUNT = 10;

/** Confirms up to `k` slots. The node index of a candidate is its index in `tasks`, which are in tie order. */
function confirmSlots<T extends Candidate>(input: CandidateInput<T>, k: number) {
  const tasks = sortByTieOrder(input.candidates);
  const taskIds = tasks.map((task) => task.id);
  const isCandidate = (node: GraphNode) => node.index < tasks.length;
  const elimination = startElimination(buildAcyclicGraph(input, taskIds), isCandidate);
  const { lossCounts } = elimination;
  let { undefeatedNodes } = elimination;
  const rankedTasks: T[] = [];
  while (undefeatedNodes.length === 1 && rankedTasks.length < k) {
    rankedTasks.push(tasks[undefeatedNodes[0].index]);
    undefeatedNodes = eliminateNodes(undefeatedNodes, lossCounts, isCandidate);
  }
  return { tasks, rankedTasks, undefeatedNodes, lossCounts, isCandidate };
}

/** Inserts `node` into `queue`, which is sorted by descending index. */
function enqueueNode(queue: GraphNode[], node: GraphNode): void {
  let low = 0;
  let high = queue.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (queue[middle].index > node.index) low = middle + 1;
    else high = middle;
  }
  queue.splice(low, 0, node);
}

/** Returns the remaining candidates in topological order, taking the undefeated one with the lowest index. */
function sortRemainingNodes(
  undefeatedNodes: GraphNode[],
  lossCounts: readonly number[],
  isCandidate: NodePredicate,
): GraphNode[] {
  const remainingLossCounts = lossCounts.slice();
  const sortedNodes: GraphNode[] = [];
  const queue = undefeatedNodes.slice().sort((left, right) => right.index - left.index);
  for (let node = queue.pop(); node; node = queue.pop()) {
    sortedNodes.push(node);
    for (const loser of eliminateNodes([node], remainingLossCounts, isCandidate)) enqueueNode(queue, loser);
  }
  return sortedNodes;
}

/** The result depends only on which candidates reach which others, never on the order of the input arrays. */
export function computeRanking<T extends Candidate>(input: RankingInput<T>): Ranking<T> {
  const { k, choiceCount = 2 } = input;
  if (!Number.isInteger(k) || k < 1) throw new RangeError(`k must be a positive integer, received ${k}`);

  const { tasks, rankedTasks, undefeatedNodes, lossCounts, isCandidate } = confirmSlots(input, k);
  const getTask = (node: GraphNode) => tasks[node.index];
  const otherTasks = sortRemainingNodes(undefeatedNodes, lossCounts, isCandidate).map(getTask);
  if (rankedTasks.length === k || otherTasks.length === 0) {
    return {
      rankedTasks,
      otherTasks,
      nextChoices: [],
      remainingComparisonCount: 0,
      undefeatedCount: 0,
      leadingTaskId: null,
    };
  }

  const isTopSlot = rankedTasks.length === 0;
  const maxChainPosition = isTopSlot ? 1 : Math.min(k - rankedTasks.length, otherTasks.length - 1);
  const slot = {
    undefeatedNodes,
    lossCounts,
    isCandidate,
    unrankedCount: otherTasks.length,
    maxChainPosition,
  };
  const { choiceNodes, chainPosition, leadingNode } = selectChoices(slot, choiceCount);
  const undefeatedCount = undefeatedNodes.length;
  const bisectionCount = Math.floor(Math.log2(undefeatedCount === 2 ? chainPosition : maxChainPosition));
  return {
    rankedTasks,
    otherTasks,
    nextChoices: sortByTieOrder(choiceNodes.map(getTask)),
    remainingComparisonCount: undefeatedCount - 1 + bisectionCount,
    undefeatedCount,
    leadingTaskId: isTopSlot && leadingNode ? leadingNode.taskId : null,
  };
}

/** Returns the candidates that no other candidate has beaten, in tie order. */
export function findUndefeatedTasks<T extends Candidate>(input: CandidateInput<T>): T[] {
  const { tasks, undefeatedNodes } = confirmSlots(input, 0);
  return undefeatedNodes.sort((left, right) => left.index - right.index).map((node) => tasks[node.index]);
}
