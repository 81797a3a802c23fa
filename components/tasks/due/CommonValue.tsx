import { View } from 'tamagui';

import { Text } from '@/components/ui/Text';

interface CommonValueProps<Value> {
  /** Undefined when the tasks differ in it. */
  value: Value | null | undefined;
  formatValue: (value: Value) => string;
}

/** Shows the date or the time that the edited tasks have in common. */
export function CommonValue<Value>({ value, formatValue }: CommonValueProps<Value>) {
  if (value === undefined) return <Text color="$captionColor">Varies</Text>;
  if (value === null) return <Text color="$captionColor">None</Text>;

  return (
    <View
      flexShrink={1}
      paddingHorizontal={10}
      paddingVertical={5}
      borderRadius="$badge"
      backgroundColor="$chipBackground"
    >
      <Text variant="row" color="$secondaryColor">
        {formatValue(value)}
      </Text>
    </View>
  );
}
