import { View, XStack, YStack } from 'tamagui';

import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { ColorDot } from '@/components/ui/ColorDot';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { PlanList } from '@/lib/planning/plan';
import { formatPlannedCount } from '@/lib/planning/planLabels';
import { formatCount } from '@/lib/text/plural';

interface PlanListRowProps {
  planList: PlanList;
  dayPhrase: string;
  isExpanded: boolean;
  onToggleSelected: () => void;
  onToggleExpanded: () => void;
}

export function PlanListRow({
  planList,
  dayPhrase,
  isExpanded,
  onToggleSelected,
  onToggleExpanded,
}: PlanListRowProps) {
  const { list, label, isSelected, planTasks, plannedCount, comparisonCount } = planList;
  const isNarrow = useIsNarrowLayout();
  const hasTasks = planTasks.length > 0;

  return (
    <XStack>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        paddingLeft={14}
        paddingRight={10}
        onPress={onToggleSelected}
      >
        <Checkbox isChecked={isSelected} />
      </Touchable>
      <Touchable
        aria-expanded={hasTasks ? isExpanded : undefined}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="$sm"
        paddingVertical="$md"
        paddingRight={14}
        onPress={hasTasks ? onToggleExpanded : onToggleSelected}
      >
        <View flex={1} gap={6} flexDirection={isNarrow ? 'column' : 'row'}>
          <YStack flexGrow={1} flexShrink={1}>
            <XStack alignItems="center" gap="$sm">
              <ColorDot color={list.color} />
              <Text variant="row" numberOfLines={2} flexShrink={1}>
                {label}
              </Text>
            </XStack>
            <Text variant="caption">{formatPlannedCount(planTasks.length, plannedCount, dayPhrase)}</Text>
          </YStack>
          {plannedCount > 0 && (
            <XStack alignItems="center">
              <Chip
                label={
                  comparisonCount === 0 ? 'No comparisons' : `~${formatCount(comparisonCount, 'comparison')}`
                }
                tone={isSelected && comparisonCount > 0 ? 'accent' : 'neutral'}
              />
            </XStack>
          )}
        </View>
        {hasTasks && <DisclosureIcon isExpanded={isExpanded} />}
      </Touchable>
    </XStack>
  );
}
