import { Menu } from '@/components/ui/Menu';
import { useListGroups } from '@/hooks/useListGroups';

interface ListMenuProps {
  isOpen: boolean;
  title?: string;
  selectedListId?: string | null;
  onSelect: (listId: string) => void;
  onClose: () => void;
}

/** Offers the writable lists, grouped by name prefix. */
export function ListMenu({
  isOpen,
  title = 'Move to list',
  selectedListId,
  onSelect,
  onClose,
}: ListMenuProps) {
  const groups = useListGroups();
  const sections = groups.map((group) => ({
    title: group.title,
    items: group.entries
      .filter(({ list }) => list.isWritable)
      .map(({ list, label }) => ({
        label,
        dotColor: list.color,
        isChecked: list.id === selectedListId,
        onPress: () => onSelect(list.id),
      })),
  }));

  return <Menu isOpen={isOpen} title={title} sections={sections} onClose={onClose} />;
}
