import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { listTitles } from '@/lib/tasks/quotedTitles';
import type { TaskFields } from '@/types/task';

interface DeleteTasksDialogProps {
  isOpen: boolean;
  tasks: TaskFields[];
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteTasksDialog({ tasks, ...dialogProps }: DeleteTasksDialogProps) {
  const dependents = tasks.some((task) => task.recurrence) ? 'subtasks and future repeats' : 'subtasks';
  return (
    <ConfirmDialog
      {...dialogProps}
      title={tasks.length === 1 ? 'Delete this reminder?' : `Delete ${tasks.length} reminders?`}
      message={`${listTitles(tasks)} will be deleted from the Reminders app too, with any ${dependents}.`}
      confirmLabel="Delete"
    />
  );
}
