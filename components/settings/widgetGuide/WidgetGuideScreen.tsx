import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { SettingsPageHeader } from '@/components/settings/SettingsPageHeader';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

import { HomeScreenPreview } from './HomeScreenPreview';
import { LockScreenPreview } from './LockScreenPreview';

const HOME_SCREEN_STEPS = [
  'Touch and hold the Home Screen.',
  'Tap +, or Edit and then Add Widget.',
  'Pick Foremost: Today or Deadlines.',
];

const LOCK_SCREEN_STEPS = [
  'Touch and hold the Lock Screen.',
  'Tap Customize, then Add Widgets.',
  'Pick Foremost.',
];

const TIPS = [
  {
    icon: 'layers',
    label: 'Show a workspace',
    detail: 'Touch and hold the Today widget, then tap Edit Widget.',
  },
  {
    icon: 'checkCircle',
    label: 'Complete from a widget',
    detail: 'Tap again within 5 seconds to undo. Reminders catches up when you next open Foremost.',
  },
  {
    icon: 'play',
    label: 'Stay on one task',
    detail: 'Tap Focus in Today to put your #1 in a Live Activity.',
  },
] as const;

function GuideCard({ preview, steps }: { preview: ReactNode; steps: string[] }) {
  return (
    <Card padding={6} borderRadius="$sheet">
      {preview}
      <YStack padding="$md" gap="$sm">
        {steps.map((step, index) => (
          <XStack key={step} accessible gap="$sm">
            <Text fontFamily="$bold" color="$accentColor" minWidth={12}>
              {index + 1}
            </Text>
            <Text flex={1}>{step}</Text>
          </XStack>
        ))}
      </YStack>
    </Card>
  );
}

export function WidgetGuideScreen() {
  return (
    <Screen header={<SettingsPageHeader title="Add widgets" />}>
      <Text color="$secondaryColor">Compare and complete without opening the app.</Text>
      <SectionHeader title="Home Screen" />
      <GuideCard preview={<HomeScreenPreview />} steps={HOME_SCREEN_STEPS} />
      <SectionHeader title="Lock Screen" />
      <GuideCard preview={<LockScreenPreview />} steps={LOCK_SCREEN_STEPS} />
      <SectionHeader title="Good to know" />
      <RowGroup>
        {TIPS.map(({ icon, label, detail }) => (
          <Row key={label} leading={<IconTile icon={icon} />} label={label} detail={detail} />
        ))}
      </RowGroup>
    </Screen>
  );
}
