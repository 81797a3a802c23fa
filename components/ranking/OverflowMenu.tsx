import range from 'lodash/range';
import { useState } from 'react';

import { openReassess, openScopeEditor } from '@/components/app/openSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { useAppStore } from '@/hooks/useAppStore';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { MAX_PRIORITY_COUNT } from '@/lib/ranking';
import { startReview } from '@/stores/actions/reviews';
import { setChoiceCount, setPriorityCount } from '@/stores/actions/scopes';
import { selectListedTasks } from '@/stores/selectors/ranking';
import { selectOpenReview, selectScopeTasks } from '@/stores/selectors/scopes';
import type { Scope } from '@/types/scope';

interface OverflowMenuProps {
  scope: Scope;
  onStartSelection: () => void;
}

function formatPriorityCount(k: number): string {
  return k === 1 ? 'Only #1' : `Top ${k}`;
}

export function OverflowMenu({ scope, onStartSelection }: OverflowMenuProps) {
  const store = useAppStore();
  const [openMenuName, setOpenMenuName] = useState<'overflow' | 'priorityCount' | null>(null);
  const hasTasks = useFocusedSelector((state) => selectListedTasks(state, scope.id).length > 0);
  const canReview = useFocusedSelector(
    (state) => selectScopeTasks(state, scope.id).candidates.length > 1 && !selectOpenReview(state, scope.id),
  );

  const taskItems: MenuItem[] = [
    {
      label: 'Review',
      detail: 'Find your #1 again with fresh answers',
      icon: 'refresh',
      isDisabled: !canReview,
      onPress: () => startReview(store, scope.id),
    },
    {
      label: 'Reassess',
      detail: 'Redo the comparisons of some tasks',
      icon: 'compare',
      onPress: () => openReassess({ scopeId: scope.id }),
    },
    {
      label: 'Select',
      detail: 'Change several tasks at once',
      icon: 'select',
      isDisabled: !hasTasks,
      onPress: onStartSelection,
    },
  ];
  const scopeItems: MenuItem[] = [
    {
      label: 'Priority count',
      detail: formatPriorityCount(scope.k),
      icon: 'number',
      onPress: () => setOpenMenuName('priorityCount'),
    },
  ];
  if (scope.choiceCount === 4) {
    scopeItems.push({
      label: 'Compare two at a time',
      icon: 'grid',
      onPress: () => setChoiceCount(store, scope.id, 2),
    });
  }
  if (scope.kind === 'workspace') {
    scopeItems.push({ label: 'Edit workspace', icon: 'edit', onPress: () => openScopeEditor(scope) });
  }
  const priorityCountItems = range(1, MAX_PRIORITY_COUNT + 1).map((k) => ({
    label: formatPriorityCount(k),
    isChecked: k === scope.k,
    onPress: () => setPriorityCount(store, scope.id, k),
  }));

  return (
    <>
      <IconButton icon="more" label="More" variant="outlined" onPress={() => setOpenMenuName('overflow')} />
      <Menu
        isOpen={openMenuName === 'overflow'}
        sections={[{ items: taskItems }, { items: scopeItems }]}
        onClose={() => setOpenMenuName(null)}
      />
      <Menu
        isOpen={openMenuName === 'priorityCount'}
        title="How many tasks to rank"
        sections={[{ items: priorityCountItems }]}
        onClose={() => setOpenMenuName(null)}
      />
    </>
  );
}
