import { View, XStack } from 'tamagui';

import { DisclosureIcon } from './DisclosureIcon';
import { Heading } from './Heading';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FRAME = {
  alignItems: 'center',
  gap: '$sm',
  paddingTop: 18,
  paddingBottom: 10,
  paddingHorizontal: 2,
} as const;

interface SectionHeaderProps {
  title: string;
  count?: number;
  isExpanded?: boolean;
  /** Makes the header a button that expands or collapses its section. */
  onToggle?: () => void;
}

export function SectionHeader({ title, count, isExpanded = false, onToggle }: SectionHeaderProps) {
  const content = (
    <>
      <Heading variant="section" numberOfLines={2} flexShrink={1}>
        {title}
      </Heading>
      {count !== undefined && (
        <View
          paddingHorizontal={7}
          paddingVertical={1}
          borderRadius="$badge"
          backgroundColor="$chipBackground"
        >
          <Text variant="chip" color="$secondaryColor">
            {count}
          </Text>
        </View>
      )}
    </>
  );

  if (!onToggle) return <XStack {...FRAME}>{content}</XStack>;

  return (
    <Touchable flexDirection="row" {...FRAME} aria-expanded={isExpanded} onPress={onToggle}>
      {content}
      <View marginLeft="auto">
        <DisclosureIcon isExpanded={isExpanded} />
      </View>
    </Touchable>
  );
}
