import { XStack } from 'tamagui';

import { Pill } from '@/components/ui/Pill';
import { getDisplayTitle } from '@/lib/tasks/title';
import { formatCount } from '@/lib/text/plural';
import type { Task } from '@/types/task';

const MAX_PILL_COUNT = 4;

interface ChosenTaskPillsProps {
  tasks: Task[];
  onRemove: (task: Task) => void;
  onChoose: () => void;
}

export function ChosenTaskPills({ tasks, onRemove, onChoose }: ChosenTaskPillsProps) {
  return (
    <XStack flexWrap="wrap" columnGap="$sm">
      {tasks.length > MAX_PILL_COUNT ? (
        <Pill isActive icon="check" label={formatCount(tasks.length, 'task')} onPress={onChoose} />
      ) : (
        tasks.map((task) => (
          <Pill
            key={task.id}
            isActive
            role="checkbox"
            aria-checked
            icon="check"
            label={getDisplayTitle(task)}
            onPress={() => onRemove(task)}
          />
        ))
      )}
      <Pill icon="plus" label="Choose tasks" onPress={onChoose} />
    </XStack>
  );
}
