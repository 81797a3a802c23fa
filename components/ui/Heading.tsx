import type { GetProps } from 'tamagui';

import { Text } from './Text';

/** Text that VoiceOver lists in its Headings rotor. */
export function Heading(props: GetProps<typeof Text>) {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}
