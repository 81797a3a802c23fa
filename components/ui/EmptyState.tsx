import { YStack } from 'tamagui';

import type { Action } from './action';
import { Button } from './Button';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: Action & { icon?: IconName };
  secondaryAction?: Action;
}

export function EmptyState({ icon, tone, title, text, action, secondaryAction }: EmptyStateProps) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal="$lg"
      paddingVertical="$xxl"
    >
      <IconTile icon={icon} tone={tone} size="large" />
      <Heading marginTop="$lg" textAlign="center">
        {title}
      </Heading>
      <Text maxWidth={320} marginTop="$sm" textAlign="center" color="$secondaryColor">
        {text}
      </Text>
      {action && <Button {...action} minWidth={140} marginTop="$xl" />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" marginTop="$md" />}
    </YStack>
  );
}
