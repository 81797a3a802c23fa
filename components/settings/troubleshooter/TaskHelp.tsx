import { YStack } from 'tamagui';

import { openScope } from '@/components/app/openScreen';
import { openReassess, openReschedule } from '@/components/app/openSheet';
import { GradientCard } from '@/components/ui/GradientCard';
import { RankBadge } from '@/components/ui/RankBadge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { getDisplayTitle } from '@/lib/tasks/title';
import { startFocusSession } from '@/stores/actions/focusSession';
import { selectIsTaskWritable } from '@/stores/selectors/tasks';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

export function TaskHelp({ scope, task }: { scope: Scope; task: Task }) {
  const store = useAppStore();
  const isWritable = useAppSelector((state) => selectIsTaskWritable(state, task));

  function startFocus() {
    startFocusSession(store, scope.id);
    openScope(scope);
  }

  return (
    <>
      <SectionHeader title="Is it the task itself?" />
      <YStack gap="$md">
        <GradientCard flexDirection="row" alignItems="center" gap="$md">
          <RankBadge rank={1} variant="onGradient" />
          <Text variant="heading" color="$onAccentColor" flex={1} numberOfLines={3}>
            {getDisplayTitle(task)}
          </Text>
        </GradientCard>
        <RowGroup>
          <Row
            icon="play"
            label="Start a focus session"
            detail="Keep it on your Lock Screen"
            onPress={startFocus}
          />
          {isWritable && (
            <Row
              icon="clock"
              label="Move it to later"
              detail="Now isn’t the right time"
              onPress={() => openReschedule([task.id])}
            />
          )}
          <Row
            icon="compare"
            label="Reassess it"
            detail="Maybe it doesn’t come first"
            onPress={() => openReassess({ scopeId: scope.id, taskId: task.id })}
          />
        </RowGroup>
      </YStack>
    </>
  );
}
