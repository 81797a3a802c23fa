import { Appear } from '@/components/ui/Appear';
import type { Ranking } from '@/lib/ranking';
import type { Scope } from '@/types/scope';

import { ScopeEmptyState } from './ScopeEmptyState';
import { TopTaskCard } from './TopTaskCard';
import { TopTaskPlaceholder } from './TopTaskPlaceholder';
import { WeakTopTaskHint } from './WeakTopTaskHint';

export function TopSlot({ scope, ranking }: { scope: Scope; ranking: Ranking }) {
  const candidateCount = ranking.rankedTasks.length + ranking.otherTasks.length;
  const topTask = ranking.rankedTasks.at(0);

  if (candidateCount === 0) return <ScopeEmptyState scope={scope} />;
  if (!topTask) {
    return (
      <TopTaskPlaceholder
        scopeId={scope.id}
        candidateCount={candidateCount}
        undefeatedCount={ranking.undefeatedCount}
      />
    );
  }
  return (
    <Appear key={topTask.id} initialScale={0.94}>
      <TopTaskCard scope={scope} task={topTask} beatenCount={candidateCount - 1} />
      <WeakTopTaskHint scopeId={scope.id} ranking={ranking} />
    </Appear>
  );
}
