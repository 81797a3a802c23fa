import { router } from 'expo-router';
import { YStack } from 'tamagui';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { createTask } from '@/stores/actions/tasks';
import type { Task, TaskFields } from '@/types/task';

import { createTaskFormSchema, getTitleError } from './taskFormSchema';
import { TaskTextCard } from './TaskTextCard';
import { useMissingTaskMessage } from './useMissingTaskMessage';

interface RecoverDraftSheetProps {
  /** The task as it was last seen, with the unsaved edits. */
  task: Task;
  onEdit: (edits: Partial<TaskFields>) => void;
  onFinish: () => void;
}

/** Keeps the text that was typed into a task which has since been completed or deleted elsewhere. */
export function RecoverDraftSheet({ task, onEdit, onFinish }: RecoverDraftSheetProps) {
  const store = useAppStore();
  const writableLists = useAppSelector((state) => state.lists).filter((list) => list.isWritable);
  const { title } = useMissingTaskMessage(task.id);
  const list = writableLists.find(({ id }) => id === task.listId) ?? writableLists.at(0);
  const { data: fields } = createTaskFormSchema(writableLists).safeParse({ ...task, listId: list?.id });

  function saveAsNewTask() {
    if (!fields) return;
    createTask(store, 'today', fields);
    onFinish();
  }

  return (
    <Sheet
      title="Task"
      leftAction={{ label: 'Cancel', onPress: router.back }}
      footer={
        <Button icon="plus" label="Save as new reminder" isDisabled={!fields} onPress={saveAsNewTask} />
      }
    >
      <YStack gap="$md">
        <Banner
          tone="warning"
          title={title}
          text={
            list
              ? `What you typed is still here. You can save it to ${list.name}.`
              : 'What you typed is still here. To save it, create a list in the Reminders app.'
          }
        />
        <TaskTextCard
          titleInput={{ value: task.title, onChangeText: (text) => onEdit({ title: text }) }}
          notesInput={{ value: task.notes ?? '', onChangeText: (text) => onEdit({ notes: text }) }}
          titleError={getTitleError(task.title)}
        />
      </YStack>
    </Sheet>
  );
}
