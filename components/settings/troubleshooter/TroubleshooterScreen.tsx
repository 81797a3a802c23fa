import { useState } from 'react';
import { View, YStack } from 'tamagui';

import { openScope } from '@/components/app/openScreen';
import { AppVersion } from '@/components/settings/AppVersion';
import { SettingsPageHeader } from '@/components/settings/SettingsPageHeader';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatusCard } from '@/components/ui/StatusCard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatCount } from '@/lib/text/plural';
import { selectRanking } from '@/stores/selectors/ranking';
import { selectScopes } from '@/stores/selectors/scopes';

import { AccessCheck } from './AccessCheck';
import { ListsCheck } from './ListsCheck';
import { ResetButton } from './ResetButton';
import { ScopePicker } from './ScopePicker';
import { TaskHelp } from './TaskHelp';

export function TroubleshooterScreen() {
  const scopes = useAppSelector(selectScopes);
  const hasFetchedTasks = useAppSelector((state) => state.hasFetchedTasks);
  const [selectedScopeId, setSelectedScopeId] = useState<string | null>(null);
  const scope = scopes.find(({ id }) => id === selectedScopeId) ?? scopes[0];
  const ranking = useFocusedSelector((state) => selectRanking(state, scope.id));
  const topTask = ranking.rankedTasks.at(0);
  const taskCount = ranking.rankedTasks.length + ranking.otherTasks.length;

  return (
    <Screen header={<SettingsPageHeader title="I can’t start" />}>
      <View marginTop="$sm">
        <ScopePicker scopes={scopes} selectedScope={scope} onSelect={setSelectedScopeId} />
      </View>

      <SectionHeader title="Checks" />
      <YStack gap="$sm">
        <AccessCheck />
        {hasFetchedTasks && <ListsCheck scope={scope} taskCount={taskCount} />}
        <SyncStatusCard />
        {taskCount > 0 && !topTask && (
          <StatusCard
            icon="compare"
            tone="warning"
            title="No #1 yet"
            text={`${formatCount(ranking.remainingComparisonCount, 'comparison')} will find it.`}
            action={{ label: 'Compare', onPress: () => openScope(scope) }}
          />
        )}
      </YStack>

      {topTask && <TaskHelp scope={scope} task={topTask} />}

      {taskCount > 1 && (
        <>
          <SectionHeader title="Is the whole order wrong?" />
          <ResetButton scope={scope} />
        </>
      )}
      <AppVersion />
    </Screen>
  );
}
