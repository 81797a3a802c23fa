import { MessageSheet } from '@/components/app/MessageSheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { useLastDefined } from '@/hooks/useLastDefined';
import { getDayDate } from '@/lib/scopes/days';
import { getDefaultList } from '@/lib/scopes/listSelection';
import { selectScope } from '@/stores/selectors/scopes';

import { NewReminderForm } from './NewReminderForm';
import { TasksGate } from './TasksGate';

const TITLE = 'New Reminder';

/** An unknown or deleted `scopeId` falls back to Today, since a reminder does not depend on its scope. */
export function NewReminderSheet({ scopeId }: { scopeId: string }) {
  const store = useAppStore();
  const scope = useAppSelector((state) => selectScope(state, scopeId) ?? selectScope(state, 'today'));
  const defaultList = useLastDefined(
    useAppSelector(
      (state) => scope && getDefaultList(scope, state.lists, state.preferences.lastAddListIds[scope.id]),
    ),
  );

  if (!scope || !defaultList) {
    return (
      <TasksGate title={TITLE}>
        <MessageSheet
          sheetTitle={TITLE}
          icon="list"
          title="No list to add to"
          text="Create a list in the Reminders app, then come back."
        />
      </TasksGate>
    );
  }

  const dueAt = scope.kind === 'workspace' ? null : getDayDate(scope.kind, store.getNow());
  return (
    <NewReminderForm
      scope={scope}
      defaultValues={{
        title: '',
        notes: '',
        listId: defaultList.id,
        dueAt,
        hasTime: false,
        recurrence: null,
      }}
    />
  );
}
