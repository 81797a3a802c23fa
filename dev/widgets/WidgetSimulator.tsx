import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Modal, ScrollView, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { GRADIENTS } from '@/constants/design/colors';
import { ROOT_URL } from '@/lib/widgets/links';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import type { WidgetActionFile } from '@/types/widgetAction';

import { DeadlinesWidget, LargeWidget, MediumWidget, SmallWidget } from './HomeScreenWidgets';
import { AccessoryWidgets, DynamicIsland } from './LockScreenWidgets';
import { HandlersContext, type WidgetHandlers } from './simulatorContext';
import { useWidgetExtension } from './useWidgetExtension';

const PAGE_NAMES = ['Home', 'Large', 'Lock Screen'] as const;
const MEDIUM_WIDGET_WIDTH = 338;

interface WidgetSimulatorProps {
  gateways: FakeGateways;
  onClose: () => void;
}

/** Approximates the SwiftUI views over the real timelines. The app is in the background while this is mounted. */
export function WidgetSimulator({ gateways, onClose }: WidgetSimulatorProps) {
  const insets = useSafeAreaInsets();
  const isDark = useColorScheme() === 'dark';
  const [pageName, setPageName] = useState<(typeof PAGE_NAMES)[number]>('Home');
  const [scopeId, setScopeId] = useState('today');
  const { scopes, scopeContent, deadlinesContent, activityContent, tapButton } = useWidgetExtension(
    gateways,
    scopeId,
  );
  const wallpaper =
    isDark || pageName === 'Lock Screen' ? GRADIENTS.lockScreenWallpaper : GRADIENTS.homeScreenWallpaper;

  useEffect(() => {
    gateways.device.setForeground(false);
    return () => gateways.device.setForeground(true);
  }, [gateways]);

  function openUrl(url: string): void {
    onClose();
    router.navigate(url.replace(ROOT_URL, '/'));
  }

  function getHandlers(source: WidgetActionFile['source']): WidgetHandlers {
    return { openUrl, tapButton: (button) => tapButton(button, source) };
  }

  return (
    <Modal aria-label="Widget simulator" onRequestClose={onClose}>
      <LinearGradient
        {...wallpaper}
        style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView>
          <YStack
            width={MEDIUM_WIDGET_WIDTH}
            maxWidth="94%"
            alignSelf="center"
            paddingVertical="$sm"
            gap="$lg"
          >
            <HandlersContext value={getHandlers('widget')}>
              {pageName === 'Home' && (
                <>
                  <SmallWidget content={scopeContent} />
                  <MediumWidget content={scopeContent} />
                  <DeadlinesWidget content={deadlinesContent} family="medium" />
                </>
              )}
              {pageName === 'Large' && (
                <>
                  <LargeWidget content={scopeContent} />
                  <DeadlinesWidget content={deadlinesContent} family="large" />
                </>
              )}
              {pageName === 'Lock Screen' && <AccessoryWidgets content={scopeContent} />}
            </HandlersContext>
            {pageName === 'Lock Screen' &&
              (activityContent ? (
                <HandlersContext value={getHandlers('liveActivity')}>
                  <DynamicIsland island={activityContent.island} />
                  <MediumWidget content={activityContent} />
                </HandlersContext>
              ) : (
                <Text variant="caption" color="$onAccentSecondaryColor" textAlign="center">
                  Start a focus session to see the live activity.
                </Text>
              ))}
            <XStack flexWrap="wrap" justifyContent="center" columnGap={6}>
              {scopes.map(({ id, name }) => (
                <Pill key={id} label={name} isActive={id === scopeId} onPress={() => setScopeId(id)} />
              ))}
            </XStack>
          </YStack>
        </ScrollView>
        <XStack flexWrap="wrap" justifyContent="center" columnGap={6}>
          {PAGE_NAMES.map((name) => (
            <Pill key={name} label={name} isActive={name === pageName} onPress={() => setPageName(name)} />
          ))}
          <Pill label="Open app" icon="close" onPress={onClose} />
        </XStack>
      </LinearGradient>
    </Modal>
  );
}
