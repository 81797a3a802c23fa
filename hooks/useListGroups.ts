import { groupLists, type ListGroup } from '@/lib/lists/listGroups';
import { createSelector } from '@/stores/selectors/createSelector';

import { useAppSelector } from './useAppSelector';

const selectListGroups = createSelector([(state) => state.lists], groupLists);

export function useListGroups(): ListGroup[] {
  return useAppSelector(selectListGroups);
}
