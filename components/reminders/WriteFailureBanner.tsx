import { useState } from 'react';
import { Text as NativeText } from 'react-native';
import { ScrollView, View } from 'tamagui';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { FailureSummary } from '@/lib/writes/failureSummaries';

const DETAILS_MAX_HEIGHT = 118;

export function WriteFailureBanner({ summary }: { summary: FailureSummary }) {
  const { writeIds, title, cause, details, isPermanent, hasTypedText } = summary;
  const { reminders } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardWrites = () => reminders.discardWrites(writeIds);

  return (
    <Banner
      tone={isPermanent ? 'error' : 'warning'}
      title={title}
      text={cause}
      actions={[
        { label: 'Retry', onPress: () => reminders.retryWrites(writeIds) },
        { label: 'Discard', onPress: hasTypedText ? () => setIsConfirming(true) : discardWrites },
      ]}
    >
      {details !== '' && (
        <ScrollView
          tabIndex={0}
          maxHeight={DETAILS_MAX_HEIGHT}
          marginVertical="$xs"
          borderRadius="$input"
          backgroundColor="$cardBackground"
        >
          <View paddingHorizontal="$md" paddingVertical="$sm">
            {/* Tamagui's Text drops `userSelect` on iOS. */}
            <NativeText selectable testID="failure-details">
              <Text variant="caption" color="$color" lineHeight={20}>
                {details}
              </Text>
            </NativeText>
          </View>
        </ScrollView>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard what you typed?"
        message="It isn’t saved in Reminders, so it will be lost."
        confirmLabel="Discard"
        onConfirm={discardWrites}
        onClose={() => setIsConfirming(false)}
      />
    </Banner>
  );
}
