import { View } from 'tamagui';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { PlanTask } from '@/lib/planning/planTasks';
import { getDisplayTitle } from '@/lib/tasks/title';

/** Aligns a child row's text with its list's name. */
export const CHILD_ROW_PADDING = { paddingLeft: 48, paddingRight: 14, paddingVertical: '$sm' } as const;

const STACKED_LAYOUT = { flexDirection: 'column', alignItems: 'flex-start' } as const;
const INLINE_LAYOUT = { flexDirection: 'row', alignItems: 'center' } as const;

interface PlanTaskRowProps {
  planTask: PlanTask;
  dayPhrase: string;
  onToggle: () => void;
}

function InclusionChip({ planTask, dayPhrase }: Omit<PlanTaskRowProps, 'onToggle'>) {
  const { isIncludedByDefault, inclusionReason } = planTask;
  if (!isIncludedByDefault || inclusionReason === 'member')
    return <Chip tone="success" icon="check" label="Added" />;
  if (inclusionReason === 'overdue') return <Chip tone="error" icon="alert" label="Overdue" />;
  return <Chip tone="warning" icon="clock" label={`Due ${dayPhrase}`} />;
}

export function PlanTaskRow({ planTask, dayPhrase, onToggle }: PlanTaskRowProps) {
  const isNarrow = useIsNarrowLayout();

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
      <View flex={1} gap={6} {...(isNarrow ? STACKED_LAYOUT : INLINE_LAYOUT)}>
        <Text flex={isNarrow ? undefined : 1} numberOfLines={2}>
          {getDisplayTitle(planTask.task)}
        </Text>
        {planTask.isIncluded && <InclusionChip planTask={planTask} dayPhrase={dayPhrase} />}
      </View>
      {!planTask.isIncluded && <Icon name="plusCircle" size={22} color="$accentColor" />}
    </Touchable>
  );
}
