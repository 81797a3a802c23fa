import { Image } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { OnboardingLayout, type OnboardingPoint } from './OnboardingLayout';

const LOGO_STYLE = { width: 84, height: 84 };

const POINTS: OnboardingPoint[] = [
  {
    icon: 'compare',
    title: 'Pick between two',
    text: 'A few quick choices find your #1. Every answer is remembered.',
  },
  {
    icon: 'list',
    title: 'Works with Reminders',
    text: 'Your lists stay where they are, and changes show up in both apps.',
  },
  { icon: 'lock', title: 'No account', text: 'Your data stays on your devices and in your own iCloud.' },
];

export function WelcomeScreen() {
  const { reminders } = useServices();

  return (
    <OnboardingLayout
      image={<Image aria-hidden source={require('../../assets/splash-icon.png')} style={LOGO_STYLE} />}
      title={'Know what\nto do first.'}
      subtitle="Foremost turns a long list into one clear next task."
      points={POINTS}
      action={{ label: 'Continue', onPress: reminders.requestPermission }}
      footnote="Next, iOS asks for access to your reminders."
    />
  );
}
