import { useEffect, useState } from 'react';
import { View } from 'tamagui';
import { useStore } from 'zustand';

import { useAnimatedList } from '@/hooks/useAnimatedList';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectSections } from '@/stores/selectors/ranking';
import type { Scope } from '@/types/scope';

import type { ListItem } from './listItems';
import { RankingRows } from './RankingRows';
import { createRecentAnswerStore } from './recentAnswerStore';

/** The second tap of a double tap must not act on content that the user has not seen. */
const INPUT_LOCK_DURATION_MS = 250;

export function RankingList({ scope }: { scope: Scope }) {
  const { listRef, animateNextRender } = useAnimatedList<ListItem>();
  const sections = useFocusedSelector((state) => selectSections(state, scope.id));
  const [answerStore] = useState(createRecentAnswerStore);
  const { recentAnswer } = useStore(answerStore);

  useEffect(() => {
    if (!recentAnswer) return;
    const timer = setTimeout(() => {
      animateNextRender();
      answerStore.setState({ recentAnswer: null });
    }, INPUT_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentAnswer, answerStore, animateNextRender]);

  return (
    <View flex={1} collapsable={false} pointerEvents={recentAnswer ? 'none' : 'auto'}>
      <RankingRows
        listRef={listRef}
        scope={scope}
        answerStore={answerStore}
        sections={sections}
        isInputLocked={recentAnswer !== null}
      />
    </View>
  );
}
