import countBy from 'lodash/countBy';
import xor from 'lodash/xor';
import { Fragment, memo } from 'react';
import { YStack } from 'tamagui';

import { Checkbox } from '@/components/ui/Checkbox';
import { ColorDot } from '@/components/ui/ColorDot';
import { FieldError } from '@/components/ui/FieldError';
import { Heading } from '@/components/ui/Heading';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useListGroups } from '@/hooks/useListGroups';
import { selectOpenTasks } from '@/stores/selectors/tasks';

interface WorkspaceListPickerProps {
  /** Sorted, so that equal selections compare as equal. */
  listIds: string[];
  error?: string;
  onChange: (listIds: string[]) => void;
}

export const WorkspaceListPicker = memo(function WorkspaceListPicker({
  listIds,
  error,
  onChange,
}: WorkspaceListPickerProps) {
  const groups = useListGroups();
  const openCountsByListId = countBy(useAppSelector(selectOpenTasks), 'listId');

  return (
    <YStack>
      <YStack gap="$xs" paddingTop="$sm" paddingBottom={groups.length === 1 ? '$md' : 0}>
        <Heading paddingHorizontal={2}>Lists to rank</Heading>
        <Text variant="caption" paddingHorizontal={2}>
          {groups.length > 0
            ? 'Every open task in these lists is ranked together.'
            : 'You have no lists yet. Create one in the Reminders app, and it shows up here.'}
        </Text>
        <FieldError message={error} />
      </YStack>
      {groups.map(({ key, title, entries }) => (
        <Fragment key={key}>
          {groups.length > 1 && <SectionHeader title={title} />}
          <RowGroup>
            {entries.map(({ list, label }) => (
              <Touchable
                key={list.id}
                role="checkbox"
                aria-checked={listIds.includes(list.id)}
                flexDirection="row"
                alignItems="center"
                gap={10}
                padding={14}
                onPress={() => onChange(xor(listIds, [list.id]).sort())}
              >
                <Checkbox isChecked={listIds.includes(list.id)} />
                <ColorDot color={list.color} />
                <Text variant="row" flex={1} numberOfLines={2}>
                  {label}
                </Text>
                <Text variant="caption">{`${openCountsByListId[list.id] ?? 0} open`}</Text>
              </Touchable>
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </YStack>
  );
});
