import { eliminateNodes } from './elimination';
import type { NodePredicate } from './elimination';
import type { GraphNode } from './graph';

/** The first slot that is not confirmed. */
interface OpenSlot {
  /** Two or more. Their indexes are in tie order. */
  undefeatedNodes: GraphNode[];
  /** The elimination state once the confirmed slots are excluded. */
  lossCounts: readonly number[];
  isCandidate: NodePredicate;
  /** The deepest 1-based position in a ranked chain that may be asked. */
  maxChainPosition: number;
}

interface Contender {
  node: GraphNode;
  /** The number of candidates that `node` has beaten, directly or transitively. */
  beatenCount: number;
}

function countBeatenCandidates(sources: GraphNode[], isCandidate: NodePredicate): number {
  const beatenNodes = new Set<GraphNode>();
  const stack = sources.slice();
  let beatenCount = 0;
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    for (const loser of node.losers) {
      if (beatenNodes.has(loser)) continue;
      beatenNodes.add(loser);
      stack.push(loser);
      if (isCandidate(loser)) beatenCount += 1;
    }
  }
  return beatenCount;
}

/** Pairing the weakest keeps the tournament balanced, so a completed winner leaves few undefeated tasks. */
function findWeakestContenders(slot: OpenSlot, choiceCount: number): Contender[] {
  return slot.undefeatedNodes
    .map((node) => ({ node, beatenCount: countBeatenCandidates([node], slot.isCandidate) }))
    .sort((left, right) => left.beatenCount - right.beatenCount || left.node.index - right.node.index)
    .slice(0, choiceCount);
}

/** Returns `head` and the candidates ranked in sequence below it that no other undefeated task has beaten. */
function findRankedChain(slot: OpenSlot, head: GraphNode): GraphNode[] {
  const lossCounts = slot.lossCounts.slice();
  const chain = [head];
  while (chain.length < slot.maxChainPosition) {
    const successors = eliminateNodes([chain[chain.length - 1]], lossCounts, slot.isCandidate);
    if (successors.length !== 1) break;
    chain.push(successors[0]);
  }
  return chain;
}

/** Returns the nodes to compare next, and the 1-based chain position asked: 1 unless a task is being inserted. */
export function selectChoices(
  slot: OpenSlot,
  choiceCount: number,
): { choiceNodes: GraphNode[]; chainPosition: number } {
  const contenders = findWeakestContenders(slot, choiceCount);
  const [weaker, stronger] = contenders;
  const isInsertion =
    slot.undefeatedNodes.length === 2 &&
    countBeatenCandidates(slot.undefeatedNodes, slot.isCandidate) === stronger.beatenCount;
  if (!isInsertion) return { choiceNodes: contenders.map(({ node }) => node), chainPosition: 1 };

  const chain = findRankedChain(slot, stronger.node);
  // A new task most likely belongs below the whole chain, which one answer settles.
  const chainPosition = weaker.beatenCount === 0 ? chain.length : Math.ceil(chain.length / 2);
  return { choiceNodes: [weaker.node, chain[chainPosition - 1]], chainPosition };
}

/** Returns the stronger of exactly two undefeated nodes when only it has beaten a candidate, otherwise null. */
export function findLeadingNode(slot: OpenSlot): GraphNode | null {
  if (slot.undefeatedNodes.length !== 2) return null;
  const [weaker, stronger] = findWeakestContenders(slot, 2);
  return weaker.beatenCount === 0 && stronger.beatenCount > 0 ? stronger.node : null;
}
