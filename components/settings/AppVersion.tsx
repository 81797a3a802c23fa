import Constants from 'expo-constants';

import { Text } from '@/components/ui/Text';

export function AppVersion() {
  return (
    <Text variant="caption" marginTop="$xl" textAlign="center">
      Foremost {Constants.expoConfig?.version}
    </Text>
  );
}
