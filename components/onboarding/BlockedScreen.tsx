import { IconTile } from '@/components/ui/IconTile';
import { useGateways } from '@/hooks/useGateways';

import { OnboardingLayout, type OnboardingPoint } from './OnboardingLayout';

const STEPS: OnboardingPoint[] = [
  { icon: 'settings', title: 'Go to Settings', text: 'The button below takes you there.' },
  { icon: 'list', title: 'Turn on Reminders', text: 'Foremost changes a reminder only when you ask it to.' },
  { icon: 'sun', title: 'Come back', text: 'Your tasks will be here, ready to rank.' },
];

export function BlockedScreen() {
  const { device } = useGateways();

  return (
    <OnboardingLayout
      image={<IconTile icon="lock" tone="warning" size="large" />}
      title={'Reminders\naccess is off.'}
      subtitle="Foremost ranks the tasks in your Reminders lists, so it needs to see them."
      points={STEPS}
      action={{ label: 'Open Settings', onPress: () => device.openSettings() }}
      footnote="Foremost has no account and no server."
    />
  );
}
