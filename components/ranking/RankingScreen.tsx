import { useState } from 'react';

import { BulkSelectScreen } from '@/components/selection/BulkSelectScreen';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectScope } from '@/stores/selectors/scopes';

import { MissingWorkspaceScreen } from './MissingWorkspaceScreen';
import { RankingList } from './RankingList';
import { ScopeHeader } from './ScopeHeader';
import { TaskMenuProvider } from './TaskMenuProvider';

/** Serves Today, Tomorrow and every workspace. */
export function RankingScreen({ scopeId }: { scopeId: string }) {
  const scope = useAppSelector((state) => selectScope(state, scopeId));
  const [isSelecting, setIsSelecting] = useState(false);

  if (!scope) return <MissingWorkspaceScreen />;
  if (isSelecting) return <BulkSelectScreen scope={scope} onClose={() => setIsSelecting(false)} />;
  return (
    <Screen
      isScrollable={false}
      header={<ScopeHeader scope={scope} onStartSelection={() => setIsSelecting(true)} />}
    >
      <TaskMenuProvider scope={scope}>
        <RankingList scope={scope} />
      </TaskMenuProvider>
    </Screen>
  );
}
