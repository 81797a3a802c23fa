import { XStack, YStack } from 'tamagui';

import { openReassess, openReschedule } from '@/components/app/openSheet';
import { Banner } from '@/components/ui/Banner';
import { CompleteCircle } from '@/components/ui/CompleteCircle';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { DAY_KINDS } from '@/lib/scopes/days';
import { getRecurrenceEdits } from '@/lib/tasks/taskEdits';
import { completeTasks, deleteTasks, moveTasks } from '@/stores/actions/tasks';
import { selectIsTaskWritable, selectTask } from '@/stores/selectors/tasks';
import type { Task, TaskFields } from '@/types/task';

import { DayToggle } from './DayToggle';
import { DeleteTaskButton } from './DeleteTaskButton';
import { ReassessRow } from './ReassessRow';
import { TaskAttributeRows } from './TaskAttributeRows';
import { getTitleError } from './taskFormSchema';
import { TaskTextCard } from './TaskTextCard';

interface TaskDetailFormProps {
  /** Includes the unsaved edits. */
  task: Task;
  onEdit: (edits: Partial<TaskFields>) => void;
  onSave: () => void;
  onFinish: () => void;
}

export function TaskDetailForm({ task, onEdit, onSave, onFinish }: TaskDetailFormProps) {
  const store = useAppStore();
  const isEditable = useAppSelector((state) => selectIsTaskWritable(state, task));
  // A title that is already blank in the reminders store is not the user's error.
  const isTitleEdited = useAppSelector((state) => (selectTask(state, task.id) ?? task).title !== task.title);
  const titleError = isTitleEdited ? getTitleError(task.title) : undefined;

  function editDueDate() {
    onSave();
    openReschedule([task.id]);
  }

  function reassessTask() {
    onSave();
    openReassess({ taskId: task.id });
  }

  function finishTask(applyAction: typeof completeTasks) {
    onSave();
    applyAction(store, [task.id]);
    onFinish();
  }

  return (
    <Sheet
      title="Task"
      rightAction={{ label: 'Done', onPress: onFinish, isDisabled: titleError !== undefined }}
    >
      <YStack flexGrow={1} gap="$md">
        {!isEditable && (
          <Banner
            tone="neutral"
            icon="lock"
            title="This list is read-only"
            text="You can rank and plan this reminder, but only its owner can change it."
          />
        )}
        <TaskTextCard
          leading={
            isEditable && (
              <CompleteCircle label="Complete reminder" onComplete={() => finishTask(completeTasks)} />
            )
          }
          titleInput={{
            value: task.title,
            readOnly: !isEditable,
            onChangeText: (title) => onEdit({ title }),
          }}
          notesInput={{
            value: task.notes ?? '',
            placeholder: isEditable ? 'Notes' : 'No notes',
            readOnly: !isEditable,
            onChangeText: (notes) => onEdit({ notes }),
          }}
          titleError={titleError}
        />
        <XStack flexWrap="wrap" columnGap="$sm" marginVertical={-4}>
          {DAY_KINDS.map((day) => (
            <DayToggle key={day} day={day} taskId={task.id} />
          ))}
        </XStack>
        <TaskAttributeRows
          fields={task}
          isEditable={isEditable}
          onSelectList={(listId) => moveTasks(store, [task.id], listId)}
          onPressDue={editDueDate}
          onChangeRecurrence={(recurrence) => onEdit(getRecurrenceEdits(task, recurrence, store.getNow()))}
        />
        <ReassessRow taskId={task.id} onPress={reassessTask} />
        {isEditable && <DeleteTaskButton task={task} onDelete={() => finishTask(deleteTasks)} />}
      </YStack>
    </Sheet>
  );
}
