import { Picker } from '@react-native-picker/picker';
import range from 'lodash/range';
import { XStack } from 'tamagui';

import { usePalette } from '@/components/ui/usePalette';
import { FONT_FAMILIES } from '@/constants/design/typography';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatHour } from '@/lib/dates/dateFormat';

const MINUTE_LABELS = range(60).map((minute) => `:${String(minute).padStart(2, '0')}`);

interface WheelProps {
  label: string;
  itemLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({ label, itemLabels, selectedIndex, onSelect }: WheelProps) {
  const { color, cardBackground } = usePalette();
  const textStyle = { color, fontFamily: FONT_FAMILIES.medium, fontSize: 20, textAlign: 'center' } as const;

  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedIndex}
      onValueChange={(_value, index) => onSelect(index)}
      itemStyle={textStyle}
      style={[textStyle, { width: 124, minHeight: 56, borderWidth: 0, backgroundColor: cardBackground }]}
    >
      {itemLabels.map((itemLabel, index) => (
        <Picker.Item key={index} label={itemLabel} value={index} />
      ))}
    </Picker>
  );
}

interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimePicker({ minuteOfDay, onChange }: TimePickerProps) {
  const dateFormat = useDateFormat();
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  return (
    <XStack justifyContent="center" gap="$sm">
      <Wheel
        label="Hour"
        itemLabels={range(24).map((index) => formatHour(index, dateFormat))}
        selectedIndex={hour}
        onSelect={(selectedHour) => onChange(selectedHour * 60 + minute)}
      />
      <Wheel
        label="Minute"
        itemLabels={MINUTE_LABELS}
        selectedIndex={minute}
        onSelect={(selectedMinute) => onChange(hour * 60 + selectedMinute)}
      />
    </XStack>
  );
}
