import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import type { ColorToken } from '@/constants/design/colors';
import { SPACE } from '@/constants/design/layout';
import { MAX_FONT_SCALE } from '@/constants/design/typography';

import type { Action } from './action';
import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from './Icon';
import { SHRINK_TO_FIT_PROPS, Text } from './Text';
import { Touchable } from './Touchable';

interface BottomBarItem extends Action {
  icon: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

interface BottomBarProps {
  role?: 'toolbar' | 'tablist';
  items: BottomBarItem[];
}

function getItemColor({ isSelected, isDestructive }: BottomBarItem): ColorToken {
  if (isDestructive) return '$errorColor';
  return isSelected === false ? '$captionColor' : '$accentColor';
}

/** The tab bar, or a toolbar that replaces it. */
export function BottomBar({ role = 'toolbar', items }: BottomBarProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      paddingTop={6}
      paddingBottom={Math.max(insets.bottom, SPACE.xs)}
      borderTopWidth={1}
      borderColor="$borderColor"
      backgroundColor="$cardBackground"
    >
      <ContentColumn role={role} flexDirection="row" paddingHorizontal="$xs">
        {items.map((item, index) => (
          <Touchable
            key={item.label}
            role={role === 'tablist' ? 'tab' : 'button'}
            aria-selected={item.isSelected}
            // iOS has no accessibility trait for a tab.
            accessibilityHint={role === 'tablist' ? `Tab, ${index + 1} of ${items.length}` : undefined}
            flex={1}
            alignItems="center"
            gap={3}
            isDisabled={item.isDisabled}
            onPress={item.onPress}
          >
            <Icon name={item.icon} size={23} color={getItemColor(item)} />
            <Text
              variant="tab"
              color={getItemColor(item)}
              {...SHRINK_TO_FIT_PROPS}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {item.label}
            </Text>
          </Touchable>
        ))}
      </ContentColumn>
    </View>
  );
}
