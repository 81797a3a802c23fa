import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { BACK_TO_WORKSPACES } from './backToWorkspaces';

export function MissingWorkspaceScreen() {
  return (
    <Screen>
      <EmptyState
        icon="layers"
        tone="neutral"
        title="Workspace not found"
        text="It was deleted, or hasn’t reached this device yet. Your reminders are untouched."
        action={{ ...BACK_TO_WORKSPACES, label: 'Show workspaces' }}
      />
    </Screen>
  );
}
