import { XStack } from 'tamagui';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PlanTask } from '@/lib/planning/planTasks';
import { getDisplayTitle } from '@/lib/tasks/title';

/** Aligns a child row's text with its list's name. */
export const CHILD_ROW_PADDING = { paddingLeft: 48, paddingRight: 14, paddingVertical: '$sm' } as const;

interface PlanTaskRowProps {
  planTask: PlanTask;
  dayPhrase: string;
  onToggle: () => void;
}

function InclusionMark({ planTask, dayPhrase }: Omit<PlanTaskRowProps, 'onToggle'>) {
  const { isIncluded, isIncludedByDefault, placement } = planTask;
  if (!isIncluded) return <Icon name="plusCircle" size={22} color="$accentColor" />;
  if (!isIncludedByDefault || placement === 'member')
    return <Chip tone="success" icon="check" label="Added" />;
  if (placement === 'overdue') return <Chip tone="error" icon="alert" label="Overdue" />;
  return <Chip tone="warning" icon="clock" label={`Due ${dayPhrase}`} />;
}

export function PlanTaskRow({ planTask, dayPhrase, onToggle }: PlanTaskRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={planTask.isIncluded}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      {...CHILD_ROW_PADDING}
      onPress={onToggle}
    >
      <Text flex={1} numberOfLines={2}>
        {getDisplayTitle(planTask.task)}
      </Text>
      <XStack maxWidth="50%">
        <InclusionMark planTask={planTask} dayPhrase={dayPhrase} />
      </XStack>
    </Touchable>
  );
}
