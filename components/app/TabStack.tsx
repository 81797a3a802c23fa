import { Stack } from 'expo-router';

/** The navigation stack inside one tab. Each screen draws its own header. */
export function TabStack() {
  // The full-screen back swipe of iOS 26 would compete with swiping a row to complete it.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
