import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { YStack } from 'tamagui';

import { DiscardGuard } from '@/components/app/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { applyDueChange, type DueChange } from '@/lib/dates/dueChange';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { getRecurrenceEdits } from '@/lib/tasks/taskEdits';
import type { ScheduleOptions } from '@/stores/actions/taskMemberships';
import { createTask } from '@/stores/actions/tasks';
import type { Scope } from '@/types/scope';
import type { TaskFields } from '@/types/task';

import { DueDateSheet } from './due/DueDateSheet';
import { TaskAttributeRows } from './TaskAttributeRows';
import { createTaskFormSchema } from './taskFormSchema';
import { TaskTextCard } from './TaskTextCard';

export function NewReminderForm({ scope, defaultValues }: { scope: Scope; defaultValues: TaskFields }) {
  const store = useAppStore();
  const lists = useAppSelector((state) => state.lists);
  const [isPickingDue, setIsPickingDue] = useState(false);
  const [scheduleOptions, setScheduleOptions] = useState<ScheduleOptions>();
  const { control, formState, handleSubmit, setValues } = useForm({
    defaultValues,
    resolver: zodResolver(createTaskFormSchema(lists)),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const { ref: titleRef, onChange: changeTitle } = useController({ control, name: 'title' }).field;
  const { onChange: changeListId } = useController({ control, name: 'listId' }).field;
  const fields = { ...defaultValues, ...useWatch({ control }) };
  const isOutsideWorkspace =
    scope.kind === 'workspace' && !getSelectedLists(scope, lists).some((list) => list.id === fields.listId);

  const submitForm = handleSubmit((values) => createTask(store, scope.id, values, scheduleOptions));

  function editFields(edits: Partial<TaskFields>) {
    setValues(edits, { shouldDirty: true });
  }

  function saveDue(change: DueChange, options?: ScheduleOptions) {
    editFields(applyDueChange(fields, change));
    setScheduleOptions(options);
    setIsPickingDue(false);
  }

  return (
    <>
      {isPickingDue ? (
        <DueDateSheet
          title="Due Date"
          tasks={[fields]}
          onSave={saveDue}
          onCancel={() => setIsPickingDue(false)}
        />
      ) : (
        <Sheet
          title="New Reminder"
          leftAction={{ label: 'Cancel', onPress: router.back }}
          rightAction={{ label: 'Add', onPress: submitForm, isDisabled: isSubmitting || isSubmitSuccessful }}
        >
          <YStack gap="$lg">
            <TaskTextCard
              titleInput={{
                ref: titleRef,
                value: fields.title,
                onChangeText: changeTitle,
                onSubmitEditing: () => submitForm(),
                autoFocus: fields.title === '',
              }}
              notesInput={{ value: fields.notes ?? '', onChangeText: (notes) => editFields({ notes }) }}
              titleError={errors.title?.message}
            />
            <YStack gap="$sm">
              <TaskAttributeRows
                fields={fields}
                onSelectList={changeListId}
                onPressDue={() => setIsPickingDue(true)}
                onChangeRecurrence={(recurrence) =>
                  editFields(getRecurrenceEdits(fields, recurrence, store.getNow()))
                }
              />
              <FieldError message={errors.listId?.message} />
              {isOutsideWorkspace && !errors.listId && (
                <Text variant="caption" paddingHorizontal={2}>
                  This list isn’t part of “{scope.name}”, so the reminder won’t be ranked there.
                </Text>
              )}
            </YStack>
          </YStack>
        </Sheet>
      )}
      <DiscardGuard
        hasChanges={isDirty}
        isFinished={isSubmitSuccessful}
        title="Discard this reminder?"
        message="What you entered won’t be saved."
      />
    </>
  );
}
