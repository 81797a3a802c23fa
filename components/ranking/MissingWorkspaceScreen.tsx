import { returnToWorkspaces } from '@/components/app/openScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingWorkspaceScreen() {
  return (
    <Screen>
      <EmptyState
        icon="layers"
        tone="neutral"
        title="Workspace not found"
        text="It was deleted, or hasn’t reached this device yet. Your reminders are untouched."
        action={{ label: 'Show workspaces', onPress: returnToWorkspaces }}
      />
    </Screen>
  );
}
