import { View } from 'tamagui';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/design/layout';
import type { PlanLabels } from '@/lib/planning/planLabels';
import type { PlanRow } from '@/lib/planning/planRows';
import type { PlanTask } from '@/lib/planning/planTasks';

import { PlanListRow } from './PlanListRow';
import { CHILD_ROW_PADDING, PlanTaskRow } from './PlanTaskRow';
import { UnfinishedRow } from './UnfinishedRow';

interface PlanRowViewProps {
  row: PlanRow;
  labels: PlanLabels;
  onToggleList: (listId: string) => void;
  onToggleExpanded: (rowKey: string) => void;
  onToggleTasks: (planTasks: PlanTask[]) => void;
}

function RowContent({ row, labels, onToggleList, onToggleExpanded, onToggleTasks }: PlanRowViewProps) {
  const { dayName, dayPhrase, unfinishedTitle } = labels;
  switch (row.type) {
    case 'heading':
      return <SectionHeader title={row.title} />;
    case 'list':
      return (
        <PlanListRow
          planList={row.planList}
          dayPhrase={dayPhrase}
          isExpanded={row.isExpanded}
          onToggleSelected={() => onToggleList(row.planList.list.id)}
          onToggleExpanded={() => onToggleExpanded(row.key)}
        />
      );
    case 'unfinished':
      return (
        <UnfinishedRow
          label={unfinishedTitle}
          planTasks={row.planTasks}
          dayPhrase={dayPhrase}
          isExpanded={row.isExpanded}
          onToggleExpanded={() => onToggleExpanded(row.key)}
        />
      );
    case 'task':
      return (
        <PlanTaskRow
          planTask={row.planTask}
          dayPhrase={dayPhrase}
          onToggle={() => onToggleTasks([row.planTask])}
        />
      );
    case 'addAll':
    case 'removeAdded':
      return (
        <Touchable {...CHILD_ROW_PADDING} onPress={() => onToggleTasks(row.planTasks)}>
          <Text variant="row" color="$accentColor">
            {row.type === 'addAll' ? `Add all to ${dayName}` : `Remove the ${row.planTasks.length} added`}
          </Text>
        </Touchable>
      );
  }
}

export function PlanRowView(props: PlanRowViewProps) {
  const { row } = props;
  if (row.type === 'heading') return <RowContent {...props} />;

  const topRadius = row.isFirst ? RADIUS.card : 0;
  const bottomRadius = row.isLast ? RADIUS.card : 0;
  return (
    <View
      backgroundColor="$cardBackground"
      borderColor="$borderColor"
      borderWidth={1}
      borderBottomWidth={row.isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      <RowContent {...props} />
    </View>
  );
}
