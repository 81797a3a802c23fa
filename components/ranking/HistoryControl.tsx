import { View, XStack } from 'tamagui';

import { Icon } from '@/components/ui/Icon';
import { SHRINK_TO_FIT_PROPS, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FONT_SCALE } from '@/constants/design/typography';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { redoChange, undoChange } from '@/stores/actions/history';

interface HistoryButtonProps {
  verb: 'Undo' | 'Redo';
  actionName: string | undefined;
  isLabelVisible: boolean;
  onPress: () => void;
}

function HistoryButton({ verb, actionName, isLabelVisible, onPress }: HistoryButtonProps) {
  const label = actionName ? `${verb} ${actionName}` : verb;
  return (
    <Touchable
      aria-label={label}
      flexDirection="row"
      flexShrink={isLabelVisible ? 1 : 0}
      alignItems="center"
      justifyContent="center"
      gap={6}
      paddingHorizontal={10}
      isDisabled={!actionName}
      onPress={onPress}
    >
      <Icon name={verb === 'Undo' ? 'undo' : 'redo'} size={15} color="$color" />
      {isLabelVisible && (
        <Text
          variant="label"
          flexShrink={1}
          {...SHRINK_TO_FIT_PROPS}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Names the next undo step, or the redo step after an undo. */
export function HistoryControl() {
  const store = useAppStore();
  const undoName = useAppSelector((state) => state.undoStack.at(-1)?.actionName);
  const redoName = useAppSelector((state) => state.redoStack.at(-1)?.actionName);

  return (
    <XStack flexShrink={1} marginLeft="auto" alignItems="center">
      <View
        position="absolute"
        top={4}
        bottom={4}
        left={0}
        right={0}
        borderRadius="$full"
        borderWidth={1}
        borderColor="$borderColor"
        backgroundColor="$cardBackground"
      />
      <HistoryButton
        verb="Undo"
        actionName={undoName}
        isLabelVisible={!redoName}
        onPress={() => undoChange(store)}
      />
      <View width={1} height={18} backgroundColor="$borderColor" />
      <HistoryButton
        verb="Redo"
        actionName={redoName}
        isLabelVisible={Boolean(redoName)}
        onPress={() => redoChange(store)}
      />
    </XStack>
  );
}
