import { Chip, type ChipSurface } from '@/components/ui/Chip';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useListGroups } from '@/hooks/useListGroups';
import { formatListName } from '@/lib/lists/listName';

interface ListChipProps {
  listId: string;
  /** On the gradient card the chip opens the list menu, so it shows a chevron, and omits the group prefix to fit. */
  surface?: ChipSurface;
}

export function ListChip({ listId, surface }: ListChipProps) {
  const lists = useAppSelector((state) => state.lists);
  const entry = useListGroups()
    .flatMap((group) => group.entries)
    .find(({ list }) => list.id === listId);
  if (!entry) return null;
  const { list } = entry;

  return (
    <Chip
      label={surface === 'gradient' ? entry.label : formatListName(list, lists)}
      dotColor={list.color}
      surface={surface}
      trailingIcon={surface === 'gradient' && list.isWritable ? 'chevronDown' : undefined}
    />
  );
}
