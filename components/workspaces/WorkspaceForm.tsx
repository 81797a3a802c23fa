import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { type FieldErrors, useController, useForm } from 'react-hook-form';
import { Keyboard, type ScrollView, View } from 'react-native';
import { YStack } from 'tamagui';

import { DiscardGuard } from '@/components/app/DiscardGuard';
import { returnToWorkspaces } from '@/components/app/openScreen';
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
import { WorkspaceListPicker } from './WorkspaceListPicker';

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
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const { value: listIds, onChange: changeListIds } = useController({ control, name: 'listIds' }).field;
  const scrollViewRef = useRef<ScrollView>(null);
  const listsOffsetRef = useRef(0);

  function saveWorkspace(fields: WorkspaceFormOutput) {
    if (!workspace || isMissing) createWorkspace(store, fields);
    else if (isDirty) editWorkspace(store, workspace.id, fields);
  }

  /** An invalid text field receives focus. The lists cannot, and may be offscreen or behind the keyboard. */
  function revealListsError({ name, description }: FieldErrors<WorkspaceFormInput>) {
    if (name || description) return;
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: listsOffsetRef.current });
  }

  function submitForm() {
    void handleSubmit(saveWorkspace, revealListsError)();
  }

  return (
    <Sheet
      title={title}
      scrollViewRef={scrollViewRef}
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
        <View
          onLayout={({ nativeEvent }) => {
            listsOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <WorkspaceListPicker listIds={listIds} error={errors.listIds?.message} onChange={changeListIds} />
        </View>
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
        onFinished={isDeletedHere ? returnToWorkspaces : undefined}
        title="Discard your changes?"
        message="What you entered won’t be saved."
      />
    </Sheet>
  );
}
