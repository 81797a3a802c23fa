import upperFirst from 'lodash/upperFirst';

import { Menu } from '@/components/ui/Menu';
import {
  buildRecurrence,
  describeRecurrence,
  parseRepeatOption,
  REPEAT_FREQUENCIES,
} from '@/lib/tasks/recurrence';

interface RepeatMenuProps {
  isOpen: boolean;
  recurrence: string | null;
  onSelect: (recurrence: string | null) => void;
  onClose: () => void;
}

export function RepeatMenu({ isOpen, recurrence, onSelect, onClose }: RepeatMenuProps) {
  const option = parseRepeatOption(recurrence);
  const neverItem = { label: 'Never', isChecked: recurrence === null, onPress: () => onSelect(null) };
  const frequencyItems = REPEAT_FREQUENCIES.map((frequency) => {
    const isChecked = frequency === option?.frequency;
    return {
      label: upperFirst(frequency),
      isChecked,
      onPress: () => onSelect(isChecked ? recurrence : buildRecurrence({ frequency, interval: 1 })),
    };
  });
  const customItem = {
    label: describeRecurrence(recurrence),
    detail: 'Set in the Reminders app',
    isChecked: true,
    onPress: () => onSelect(recurrence),
  };
  const hasCustomRule = recurrence !== null && option === null;

  return (
    <Menu
      isOpen={isOpen}
      title="Repeat"
      sections={[{ items: [neverItem, ...frequencyItems] }, { items: hasCustomRule ? [customItem] : [] }]}
      onClose={onClose}
    />
  );
}
