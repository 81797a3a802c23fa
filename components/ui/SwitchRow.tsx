import { Switch } from 'react-native';

import { Row, type RowProps } from './Row';
import { usePalette } from './usePalette';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();

  return (
    <Row
      {...rowProps}
      value={
        <Switch
          accessibilityLabel={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: palette.buttonBackground, false: palette.grabberColor }}
          thumbColor={palette.onAccentColor}
        />
      }
    />
  );
}
