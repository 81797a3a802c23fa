import { router } from 'expo-router';

import type { Action } from '@/components/ui/action';

export const BACK_TO_WORKSPACES: Action = {
  label: 'Workspaces',
  onPress: () => router.dismissTo('/workspaces'),
};
