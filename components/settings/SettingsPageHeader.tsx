import { router } from 'expo-router';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsPageHeader({ title }: { title: string }) {
  return (
    <ScreenHeader title={title} back={{ label: 'Settings', onPress: () => router.dismissTo('/settings') }} />
  );
}
