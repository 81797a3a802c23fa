import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { useThemeName } from 'tamagui';

import { usePalette } from '@/components/ui/usePalette';

/** Sheets with text input or a long form use the full height, which leaves room for the keyboard. */
const FULL_SHEET_ROUTES = ['task', 'new-reminder', 'reschedule', 'plan', 'workspace-form'];
const RESIZABLE_SHEET_ROUTES = ['why-on-top', 'reassess'];
const RESIZABLE_SHEET_DETENTS = [0.8, 1];

function useNavigationTheme(): Theme {
  const { background, accentColor } = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, primary: accentColor } };
}

export function RootStack() {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {FULL_SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
        {RESIZABLE_SHEET_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ presentation: 'formSheet', sheetAllowedDetents: RESIZABLE_SHEET_DETENTS }}
          />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
