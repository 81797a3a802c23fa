import { type PropsWithChildren, use } from 'react';
import { XStack, YStack, type YStackProps } from 'tamagui';

import { GradientCard } from '@/components/ui/GradientCard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ICONS } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { WidgetMessage } from '@/types/widgetContent';

import { HandlersContext, SurfaceContext, SURFACES } from './simulatorContext';

/** The heights of the home screen families on a 393 pt wide iPhone. */
export const WIDGET_HEIGHTS = { small: 158, medium: 158, large: 354 };

export function WidgetFrame({ hasGradient = false, ...stackProps }: YStackProps & { hasGradient?: boolean }) {
  const frameProps = { padding: 14, gap: 6, borderRadius: '$sheet', ...stackProps } as const;
  return (
    <SurfaceContext value={hasGradient ? SURFACES.dark : SURFACES.plain}>
      {hasGradient ? (
        <GradientCard boxShadow="none" {...frameProps} />
      ) : (
        <YStack backgroundColor="$cardBackground" overflow="hidden" {...frameProps} />
      )}
    </SurfaceContext>
  );
}

export function Caption({ children }: PropsWithChildren) {
  const { secondary } = use(SurfaceContext);
  return children ? (
    <Text variant="caption" color={secondary} numberOfLines={1} flexShrink={1}>
      {children}
    </Text>
  ) : null;
}

export function WidgetHeader({ heading, detail }: { heading: string; detail: string | null }) {
  return (
    <XStack alignItems="center" justifyContent="space-between" gap="$sm">
      <Text
        variant="section"
        fontSize={12}
        color={use(SurfaceContext).heading}
        numberOfLines={1}
        flexShrink={1}
      >
        {heading}
      </Text>
      <Caption>{detail}</Caption>
    </XStack>
  );
}

export function MessageView({ message, url }: { message: WidgetMessage; url: string }) {
  const { openUrl } = use(HandlersContext);
  const iconName = (Object.keys(ICONS) as IconName[]).find((name) => ICONS[name][0] === message.symbolName);
  return (
    <Touchable flexGrow={1} alignItems="center" gap={2} onPress={() => openUrl(url)}>
      <Icon
        name={iconName ?? 'info'}
        size={26}
        color={message.tone === 'success' ? '$successColor' : '$accentColor'}
      />
      <Text variant="row" textAlign="center">
        {message.title}
      </Text>
      <Text variant="caption" textAlign="center">
        {message.detail}
      </Text>
    </Touchable>
  );
}
