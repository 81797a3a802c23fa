import { YStack } from 'tamagui';

import { openNewWorkspace } from '@/components/app/openSheet';
import { RemindersBanners } from '@/components/reminders/RemindersBanners';
import { StorageBanners } from '@/components/sync/StorageBanners';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatCount } from '@/lib/text/plural';
import { selectWorkspaces } from '@/stores/selectors/scopes';

import { WorkspaceCard } from './WorkspaceCard';

export function WorkspacesScreen() {
  const workspaces = useFocusedSelector(selectWorkspaces);
  const hasWorkspaces = workspaces.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={hasWorkspaces ? formatCount(workspaces.length, 'workspace') : 'Projects and areas'}
          title="Workspaces"
          actions={
            <IconButton variant="primary" icon="plus" label="Add workspace" onPress={openNewWorkspace} />
          }
        />
      }
    >
      <YStack flexGrow={1} gap="$md" paddingTop="$sm">
        <StorageBanners />
        <RemindersBanners />
        {workspaces.map((workspace) => (
          <WorkspaceCard key={workspace.id} workspace={workspace} />
        ))}
        {hasWorkspaces ? (
          <Button variant="dashed" icon="plus" label="New workspace" onPress={openNewWorkspace} />
        ) : (
          <EmptyState
            icon="layers"
            title="No workspaces yet"
            text="A workspace ranks everything in the lists you choose, with or without a due date."
            action={{ label: 'New workspace', icon: 'plus', onPress: openNewWorkspace }}
          />
        )}
      </YStack>
    </Screen>
  );
}
