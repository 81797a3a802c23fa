import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { getDisplayTitle } from '@/lib/tasks/title';
import { deleteComparisonsById } from '@/stores/actions/comparisons';

import { ComparisonRow } from './ComparisonRow';
import type { ReassessItem } from './reassessItems';

export function ReassessListItem({ item }: { item: ReassessItem }) {
  const store = useAppStore();
  if (item.type === 'header') {
    return (
      <>
        <SectionHeader title={getDisplayTitle(item.task)} count={item.count} />
        {item.count === 0 && (
          <Text variant="caption" paddingHorizontal={2}>
            Not compared with any open task.
          </Text>
        )}
      </>
    );
  }

  const { id, createdAt } = item.comparison;
  return (
    <ComparisonRow
      isWin={item.isWin}
      opponent={item.opponent}
      createdAt={createdAt}
      onDelete={() => deleteComparisonsById(store, [id])}
    />
  );
}
