import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { YStack } from 'tamagui';

import { DiscardGuard } from '@/components/app/DiscardGuard';
import { BACK_TO_WORKSPACES } from '@/components/ranking/backToWorkspaces';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { DEFAULT_PRIORITY_COUNT } from '@/lib/scopes/defaultScopes';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { createWorkspace, editWorkspace } from '@/stores/actions/scopes';
import type { ReminderList } from '@/types/reminderList';
import type { Scope } from '@/types/scope';

import { DeleteWorkspaceDialog } from './DeleteWorkspaceDialog';
import { WorkspaceFields } from './WorkspaceFields';
import {
  createWorkspaceFormSchema,
  type WorkspaceFormInput,
  type WorkspaceFormOutput,
} from './workspaceFormSchema';

interface WorkspaceFormProps {
  title: string;
  /** Undefined for a new workspace. */
  workspace?: Scope;
  /** True when `workspace` is no longer in the store. */
  isMissing: boolean;
}

function getDefaultValues(workspace: Scope | undefined, lists: ReminderList[]): WorkspaceFormInput {
  if (!workspace) return { name: '', description: '', k: DEFAULT_PRIORITY_COUNT, listIds: [] };
  const listIds = getSelectedLists(workspace, lists).map((list) => list.id);
  return {
    name: workspace.name,
    description: workspace.description ?? '',
    k: workspace.k,
    listIds: listIds.sort(),
  };
}

export function WorkspaceForm({ title, workspace, isMissing }: WorkspaceFormProps) {
  const store = useAppStore();
  const lists = useAppSelector((state) => state.lists);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeletedHere, setIsDeletedHere] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: getDefaultValues(workspace, lists),
    resolver: zodResolver(createWorkspaceFormSchema(lists)),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;

  function saveWorkspace(fields: WorkspaceFormOutput) {
    if (!workspace || isMissing) createWorkspace(store, fields);
    else if (isDirty) editWorkspace(store, workspace.id, fields);
  }

  // The keyboard would cover the error of the lists. An invalid text field is focused again afterwards.
  const submitForm = handleSubmit(saveWorkspace, Keyboard.dismiss);

  return (
    <Sheet
      title={title}
      leftAction={{ label: 'Cancel', onPress: router.back }}
      rightAction={{ label: 'Save', onPress: submitForm, isDisabled: isSubmitting || isSubmitSuccessful }}
    >
      <YStack gap="$lg">
        {isMissing && !isDeletedHere && (
          <Banner
            tone="warning"
            title="This workspace was deleted on another device"
            text="Save to create it again."
          />
        )}
        <WorkspaceFields control={control} shouldFocusName={!workspace} />
        {workspace && !isMissing && (
          <Button
            variant="destructive"
            icon="trash"
            label="Delete workspace"
            marginTop="$sm"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </YStack>
      {workspace && (
        <DeleteWorkspaceDialog
          workspace={workspace}
          isOpen={isConfirmingDelete}
          onDeleted={() => setIsDeletedHere(true)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardGuard
        hasChanges={isDirty}
        isFinished={isSubmitSuccessful || isDeletedHere}
        // The deleted workspace's own screen can be below the sheet.
        onFinished={isDeletedHere ? BACK_TO_WORKSPACES.onPress : undefined}
        title="Discard your changes?"
        message="What you entered won’t be saved."
      />
    </Sheet>
  );
}
