import { useState } from 'react';
import { ScrollView } from 'tamagui';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { FailureSummary } from '@/lib/writes/failureSummaries';

const TYPED_TEXT_MAX_HEIGHT = 132;

export function WriteFailureBanner({ summary }: { summary: FailureSummary }) {
  const { writeIds, title, cause, taskTitles, isPermanent, typedText } = summary;
  const { reminders } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasTypedText = typedText !== '';
  const discardWrites = () => reminders.discardWrites(writeIds);

  return (
    <Banner
      tone={isPermanent ? 'error' : 'warning'}
      title={title}
      text={taskTitles ? `${taskTitles}\n${cause}` : cause}
      actions={[
        { label: 'Retry', onPress: () => reminders.retryWrites(writeIds) },
        { label: 'Discard', onPress: hasTypedText ? () => setIsConfirming(true) : discardWrites },
      ]}
    >
      {isPermanent && hasTypedText && (
        <ScrollView
          tabIndex={0}
          maxHeight={TYPED_TEXT_MAX_HEIGHT}
          marginVertical="$xs"
          borderRadius="$input"
          backgroundColor="$cardBackground"
        >
          <Text userSelect="text" paddingHorizontal="$md" paddingVertical="$sm">
            {typedText}
          </Text>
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
