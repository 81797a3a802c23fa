import { Chip, type ChipSurface } from '@/components/ui/Chip';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatListName } from '@/lib/lists/listName';

interface ListChipProps {
  listId: string;
  /** On the gradient card the chip opens the list menu, so it shows a chevron. */
  surface?: ChipSurface;
}

export function ListChip({ listId, surface }: ListChipProps) {
  const lists = useAppSelector((state) => state.lists);
  const list = lists.find(({ id }) => id === listId);
  if (!list) return null;

  return (
    <Chip
      label={formatListName(list, lists)}
      dotColor={list.color}
      surface={surface}
      trailingIcon={surface === 'gradient' && list.isWritable ? 'chevronDown' : undefined}
    />
  );
}
