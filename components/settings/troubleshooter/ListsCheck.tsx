import { openScopeEditor } from '@/components/app/openSheet';
import { StatusCard } from '@/components/ui/StatusCard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { formatCount } from '@/lib/text/plural';
import type { Scope } from '@/types/scope';

export function ListsCheck({ scope, taskCount }: { scope: Scope; taskCount: number }) {
  const { reminders } = useServices();
  const lists = useAppSelector((state) => state.lists);
  const selectedListCount = getSelectedLists(scope, lists).length;

  // A day can have tasks without a selected list, because Plan also adds single tasks.
  if (taskCount > 0) {
    return (
      <StatusCard
        icon="check"
        tone="success"
        title={`${formatCount(taskCount, 'task')} to rank`}
        text={`${scope.name} uses ${formatCount(selectedListCount, 'list')}.`}
      />
    );
  }

  if (lists.length === 0) {
    return (
      <StatusCard
        icon="list"
        tone="warning"
        title="Reminders has no lists"
        text="Create one in the Reminders app."
        action={{ label: 'Check again', onPress: reminders.refreshTasks }}
      />
    );
  }

  const hasSelectedLists = selectedListCount > 0;
  return (
    <StatusCard
      icon="list"
      tone="warning"
      title={hasSelectedLists ? 'Nothing to rank' : 'No lists selected'}
      text={
        hasSelectedLists
          ? `Your lists have no tasks for ${scope.name}.`
          : `${scope.name} needs at least one list.`
      }
      action={{ label: 'Choose lists', onPress: () => openScopeEditor(scope) }}
    />
  );
}
