import { MessageSheet } from '@/components/app/MessageSheet';
import { TasksGate } from '@/components/tasks/TasksGate';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLastDefined } from '@/hooks/useLastDefined';
import { selectWorkspaces } from '@/stores/selectors/scopes';

import { WorkspaceForm } from './WorkspaceForm';

/** An empty `scopeId` creates a workspace. */
export function WorkspaceFormSheet({ scopeId }: { scopeId: string }) {
  const storedWorkspace = useAppSelector((state) => selectWorkspaces(state).find(({ id }) => id === scopeId));
  const workspace = useLastDefined(storedWorkspace);
  const isEditing = scopeId !== '';
  const title = isEditing ? 'Edit Workspace' : 'New Workspace';

  if (isEditing && !workspace) {
    return (
      <MessageSheet
        sheetTitle={title}
        icon="search"
        title="Workspace not found"
        text="It may have been deleted, or it hasn’t reached this device yet."
      />
    );
  }

  return (
    <TasksGate title={title}>
      <WorkspaceForm title={title} workspace={workspace} isMissing={isEditing && !storedWorkspace} />
    </TasksGate>
  );
}
