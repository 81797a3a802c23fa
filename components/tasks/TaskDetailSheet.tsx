import { useState } from 'react';

import { DiscardGuard } from '@/components/app/DiscardGuard';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useLastDefined } from '@/hooks/useLastDefined';
import { getChangedFields } from '@/lib/tasks/taskEdits';
import { selectTask } from '@/stores/selectors/tasks';

import { MissingTaskSheet } from './MissingTaskSheet';
import { RecoverDraftSheet } from './RecoverDraftSheet';
import { TaskDetailForm } from './TaskDetailForm';
import { TasksGate } from './TasksGate';
import { useTaskDraft } from './useTaskDraft';

export function TaskDetailSheet({ taskId }: { taskId: string }) {
  const storedTask = useAppSelector((state) => selectTask(state, taskId));
  const lastStoredTask = useLastDefined(storedTask);
  const { draft, editDraft, saveDraft } = useTaskDraft(taskId);
  const [isFinished, setIsFinished] = useState(false);

  const changes = lastStoredTask ? getChangedFields(lastStoredTask, draft) : {};
  const needsRecovery = !storedTask && ('title' in changes || 'notes' in changes);

  function renderContent() {
    const task = lastStoredTask && { ...lastStoredTask, ...draft };
    const formProps = { onEdit: editDraft, onFinish: () => setIsFinished(true) };
    if (task && needsRecovery) return <RecoverDraftSheet task={task} {...formProps} />;
    // A task that was completed or deleted here stays on screen while the sheet closes.
    if (task && (storedTask || isFinished))
      return <TaskDetailForm task={task} onSave={saveDraft} {...formProps} />;
    return <MissingTaskSheet title="Task" taskId={taskId} />;
  }

  return (
    <TasksGate title="Task">
      {renderContent()}
      <DiscardGuard
        hasChanges={needsRecovery}
        isFinished={isFinished}
        title="Discard what you typed?"
        message="It isn’t saved anywhere else."
      />
    </TasksGate>
  );
}
