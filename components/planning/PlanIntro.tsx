import { YStack } from 'tamagui';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatDayHeading } from '@/lib/dates/labels';
import type { Plan } from '@/lib/planning/plan';

interface PlanIntroProps {
  plan: Plan;
  date: string;
  dayName: string;
  /** Omitted for a day that cannot have overdue tasks. */
  onToggleOverdue?: () => void;
}

export function PlanIntro({ plan, date, dayName, onToggleOverdue }: PlanIntroProps) {
  const dateFormat = useDateFormat();

  return (
    <YStack>
      <YStack gap={2} paddingHorizontal={2} paddingBottom="$md">
        <Text variant="row">{formatDayHeading(date, dateFormat)}</Text>
        <Text variant="caption">
          {dayName} ranks what is due in the lists you check. Open a list to add more of its tasks.
        </Text>
      </YStack>
      {onToggleOverdue && (
        <RowGroup>
          <SwitchRow
            label="Include overdue tasks"
            detail={`${plan.overdueCount || 'None'} in the checked lists`}
            isOn={plan.includesOverdue}
            onChange={onToggleOverdue}
          />
        </RowGroup>
      )}
    </YStack>
  );
}
