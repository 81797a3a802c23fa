import { eliminateNodes } from './elimination';
import type { GraphNode, NodePredicate } from './graph';

/**
 * Counting stops at this multiple of the unranked tasks per undefeated task, so the total work stays linear when
 * many undefeated tasks have beaten the same candidates. Tasks that reach the limit are taken in tie order.
 */
const COUNT_LIMIT_FACTOR = 8;

/** The first slot that is not confirmed. */
interface OpenSlot {
  /** Two or more. Their indexes are in tie order. */
  undefeatedNodes: GraphNode[];
  /** The elimination state once the confirmed slots are excluded. */
  lossCounts: readonly number[];
  isCandidate: NodePredicate;
  unrankedCount: number;
  /** The deepest 1-based position in a ranked chain that may be asked. */
  maxChainPosition: number;
}

interface Selection {
  choiceNodes: GraphNode[];
  /** The 1-based position in the ranked chain that is asked. 1 unless a task is being inserted. */
  chainPosition: number;
  /** The head of the ranked chain when the task being inserted has beaten no candidate and the head has. */
  leadingNode: GraphNode | null;
}

/** Returns a function that counts the candidates beaten, directly or transitively, by any of `sources`. */
function createBeatenCounter(slot: OpenSlot): (sources: GraphNode[]) => number {
  const { isCandidate } = slot;
  const maxCount = Math.ceil((COUNT_LIMIT_FACTOR * slot.unrankedCount) / slot.undefeatedNodes.length);
  // Marking a node with the id of the search that visited it avoids a reset between searches.
  const lastSearchIds = new Uint32Array(slot.lossCounts.length);
  let searchId = 0;

  return (sources) => {
    searchId += 1;
    let beatenCount = 0;
    const stack = sources.slice();
    for (let node = stack.pop(); node; node = stack.pop()) {
      for (let win = node.firstWin; win; win = win.nextWin) {
        const { loser } = win;
        if (lastSearchIds[loser.index] === searchId) continue;
        lastSearchIds[loser.index] = searchId;
        if (isCandidate(loser)) beatenCount += 1;
        if (beatenCount === maxCount) return maxCount;
        stack.push(loser);
      }
    }
    return beatenCount;
  };
}

/** Returns `head` and the candidates ranked in sequence below it that no other undefeated task has beaten. */
function findRankedChain(slot: OpenSlot, head: GraphNode): GraphNode[] {
  const lossCounts = slot.lossCounts.slice();
  const chain = [head];
  while (chain.length < slot.maxChainPosition) {
    const successors = eliminateNodes(chain.slice(-1), lossCounts, slot.isCandidate);
    if (successors.length !== 1) break;
    chain.push(successors[0]);
  }
  return chain;
}

export function selectChoices(slot: OpenSlot, choiceCount: number): Selection {
  const { undefeatedNodes } = slot;
  const countBeaten = createBeatenCounter(slot);
  // Pairing the weakest keeps the tournament balanced, so a completed winner leaves few undefeated tasks.
  const weakestEntries = undefeatedNodes
    .map((node) => ({ node, beatenCount: countBeaten([node]) }))
    .sort((left, right) => left.beatenCount - right.beatenCount || left.node.index - right.node.index)
    .slice(0, choiceCount);

  const [weaker, stronger] = weakestEntries;
  const isInsertion = undefeatedNodes.length === 2 && countBeaten(undefeatedNodes) === stronger.beatenCount;
  if (!isInsertion) {
    return { choiceNodes: weakestEntries.map(({ node }) => node), chainPosition: 1, leadingNode: null };
  }

  const chain = findRankedChain(slot, stronger.node);
  const isNewTask = weaker.beatenCount === 0 && stronger.beatenCount > 0;
  // A new task most likely belongs below the whole chain, which one answer settles.
  const chainPosition = isNewTask ? chain.length : Math.ceil(chain.length / 2);
  return {
    choiceNodes: [weaker.node, chain[chainPosition - 1]],
    chainPosition,
    leadingNode: isNewTask ? stronger.node : null,
  };
}
