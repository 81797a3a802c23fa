import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import {
  buildRecurrence,
  describeRecurrence,
  MAX_REPEAT_INTERVAL,
  parseRepeatOption,
} from '@/lib/tasks/recurrence';
import type { TaskFields } from '@/types/task';

import { DueChip } from './DueChip';
import { ListChip } from './ListChip';
import { ListMenu } from './ListMenu';
import { RepeatMenu } from './RepeatMenu';

interface TaskAttributeRowsProps {
  fields: TaskFields;
  isEditable?: boolean;
  onSelectList: (listId: string) => void;
  onPressDue: () => void;
  onChangeRecurrence: (recurrence: string | null) => void;
}

export function TaskAttributeRows({
  fields,
  isEditable = true,
  onSelectList,
  onPressDue,
  onChangeRecurrence,
}: TaskAttributeRowsProps) {
  const [openMenu, setOpenMenu] = useState<'list' | 'repeat' | null>(null);
  const repeatOption = parseRepeatOption(fields.recurrence);

  return (
    <>
      <RowGroup>
        <Row
          icon="list"
          label="List"
          value={<ListChip listId={fields.listId} />}
          onPress={isEditable ? () => setOpenMenu('list') : undefined}
        />
        <Row
          icon="calendar"
          label="Due"
          value={fields.dueAt === null ? 'None' : <DueChip due={fields} isDetailed />}
          onPress={isEditable ? onPressDue : undefined}
        />
        <Row
          icon="repeat"
          label="Repeat"
          value={describeRecurrence(fields.recurrence)}
          onPress={isEditable ? () => setOpenMenu('repeat') : undefined}
        />
        {isEditable && repeatOption && (
          <Row
            icon="number"
            label="Interval"
            value={
              <Stepper
                label="interval"
                value={repeatOption.interval}
                min={1}
                max={MAX_REPEAT_INTERVAL}
                onChange={(interval) => onChangeRecurrence(buildRecurrence({ ...repeatOption, interval }))}
              />
            }
          />
        )}
      </RowGroup>
      <ListMenu
        isOpen={openMenu === 'list'}
        title="Choose a list"
        selectedListId={fields.listId}
        onSelect={onSelectList}
        onClose={() => setOpenMenu(null)}
      />
      <RepeatMenu
        isOpen={openMenu === 'repeat'}
        recurrence={fields.recurrence}
        onSelect={onChangeRecurrence}
        onClose={() => setOpenMenu(null)}
      />
    </>
  );
}
