import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { MIN_TOUCH_SIZE } from '@/constants/design/layout';

const TITLE_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingTop: 15, paddingBottom: 6 };
/** Longer notes scroll inside the input, so the rows below the card stay within reach. */
const NOTES_STYLE = { minHeight: 72, maxHeight: 220, paddingTop: 4, lineHeight: 21 };

type InputProps = Omit<TextInputProps, 'label'>;

interface TaskTextCardProps {
  titleInput: InputProps;
  notesInput: InputProps;
  titleError?: string;
  /** Drawn before the title. */
  leading?: ReactNode;
}

export function TaskTextCard({ titleInput, notesInput, titleError, leading }: TaskTextCardProps) {
  return (
    <Card
      flexDirection="row"
      alignItems="flex-start"
      borderColor={titleError ? '$errorColor' : '$borderColor'}
    >
      <View minWidth={14} padding="$xs">
        {leading}
      </View>
      <YStack flex={1} paddingRight={14} paddingBottom="$md">
        <TextInput
          label="Title"
          placeholder="Title"
          variant="heading"
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={TITLE_STYLE}
          {...titleInput}
        />
        <View paddingBottom={titleError ? '$sm' : 0}>
          <FieldError message={titleError} />
        </View>
        <TextInput
          label="Notes"
          placeholder="Notes"
          variant="body"
          color="$secondaryColor"
          multiline
          style={NOTES_STYLE}
          {...notesInput}
        />
      </YStack>
    </Card>
  );
}
