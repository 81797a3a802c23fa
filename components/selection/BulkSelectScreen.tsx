import { useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { useHiddenTabBar } from '@/components/app/tabBarVisibility';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useScopeDate } from '@/hooks/useScopeDate';
import { selectListedTasks, selectRanking } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';

import { BulkActionBar } from './BulkActionBar';
import { TaskChecklist } from './TaskChecklist';

export function BulkSelectScreen({ scope, onClose }: { scope: Scope; onClose: () => void }) {
  const tasks = useAppSelector((state) => selectListedTasks(state, scope.id));
  const rankedCount = useAppSelector((state) => selectRanking(state, scope.id).rankedTasks.length);
  const scopeDate = useScopeDate(scope.kind);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  useHiddenTabBar(true);

  // A checked task can leave the scope through a change in another app.
  const checkedIdSet = new Set(checkedIds);
  const selectedTasks = tasks.filter((task) => checkedIdSet.has(task.id));
  const isAllSelected = selectedTasks.length === tasks.length;

  return (
    <Screen
      isScrollable={false}
      header={
        <YStack paddingBottom="$sm">
          <XStack justifyContent="space-between">
            <Button
              variant="plain"
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => setCheckedIds(isAllSelected ? [] : tasks.map((task) => task.id))}
            />
            <Button variant="plain" label="Done" justifyContent="flex-end" onPress={onClose} />
          </XStack>
          <ScreenHeader
            title={selectedTasks.length === 0 ? 'Select tasks' : `${selectedTasks.length} selected`}
          />
        </YStack>
      }
      footer={<BulkActionBar scopeId={scope.id} tasks={selectedTasks} onDone={onClose} />}
    >
      <TaskChecklist
        tasks={tasks}
        rankedCount={rankedCount}
        impliedDate={scopeDate}
        selectedIds={checkedIds}
        onChange={setCheckedIds}
      />
    </Screen>
  );
}
