import { FlashList } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { YStack } from 'tamagui';

import { TaskChips } from '@/components/tasks/TaskChips';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { LIST_CONTENT_STYLE } from '@/components/ui/PageBody';
import { RankBadge } from '@/components/ui/RankBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Task } from '@/types/task';

interface TaskChecklistProps {
  tasks: Task[];
  /** The first `rankedCount` tasks show their rank. */
  rankedCount?: number;
  impliedDate?: string | null;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function TaskChecklist({
  tasks,
  rankedCount = 0,
  impliedDate,
  selectedIds,
  onChange,
}: TaskChecklistProps) {
  function toggleTask(task: Task) {
    playSelectionHaptic();
    onChange(xor(selectedIds, [task.id]));
  }

  function renderTask({ item: task, index }: { item: Task; index: number }) {
    const isSelected = selectedIds.includes(task.id);
    return (
      <Card variant={isSelected ? 'selected' : 'plain'} marginBottom="$sm">
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          flexDirection="row"
          alignItems="center"
          gap="$md"
          paddingHorizontal={14}
          paddingVertical="$md"
          onPress={() => toggleTask(task)}
        >
          <Checkbox isChecked={isSelected} />
          <YStack flex={1} gap={5}>
            <Text variant="row" numberOfLines={2}>
              {getDisplayTitle(task)}
            </Text>
            <TaskChips task={task} surface={isSelected ? 'accent' : 'card'} impliedDate={impliedDate} />
          </YStack>
          {index < rankedCount && <RankBadge rank={index + 1} />}
        </Touchable>
      </Card>
    );
  }

  return (
    <FlashList
      data={tasks}
      renderItem={renderTask}
      keyExtractor={(task) => task.id}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
