import { Stack } from 'expo-router';

/** The navigation stack inside one tab. Each screen draws its own header. */
export function TabStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
