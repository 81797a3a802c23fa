import { toast } from '@tamagui/toast/v2';
import { AccessibilityInfo } from 'react-native';

import type { Action } from './action';

const DURATION_MS = 5_000;

interface ToastOptions {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: Action;
}

/** Returns a function that dismisses the toast. */
export function showToast({ message, tone, action }: ToastOptions): () => void {
  const toastId = toast[tone](message, { duration: DURATION_MS, data: { action } });
  // iOS has no live regions, so VoiceOver needs an explicit announcement.
  AccessibilityInfo.announceForAccessibility(message);

  return () => {
    toast.dismiss(toastId);
  };
}
