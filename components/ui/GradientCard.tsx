import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { View, YStack, type YStackProps } from 'tamagui';

import { GRADIENTS } from '@/constants/design/colors';

const STRIPE_STYLE = { height: 5 };

interface GradientCardProps extends YStackProps {
  hasOverdueStripe?: boolean;
}

export function GradientCard({
  hasOverdueStripe = false,
  borderRadius = '$sheet',
  children,
  ...stackProps
}: GradientCardProps) {
  return (
    <YStack
      padding="$lg"
      borderRadius={borderRadius}
      backgroundColor={GRADIENTS.topCard.colors[1]}
      boxShadow="0 8px 18px -4px $raisedShadowColor"
      {...stackProps}
    >
      {/* The gradients are clipped in a separate view, because clipping the card would remove its shadow. */}
      <View
        style={StyleSheet.absoluteFill}
        borderRadius={borderRadius}
        overflow="hidden"
        pointerEvents="none"
      >
        <LinearGradient {...GRADIENTS.topCard} style={StyleSheet.absoluteFill} />
        {hasOverdueStripe && (
          <LinearGradient testID="overdue-stripe" {...GRADIENTS.overdueStripe} style={STRIPE_STYLE} />
        )}
      </View>
      {children}
    </YStack>
  );
}
