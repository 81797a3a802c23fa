import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useGateways } from '@/hooks/useGateways';
import { useServices } from '@/hooks/useServices';
import { getChangedFields } from '@/lib/tasks/taskEdits';
import { editTask } from '@/stores/actions/tasks';
import { selectTask } from '@/stores/selectors/tasks';
import type { TaskFields } from '@/types/task';

/**
 * Holds only the edited fields, so a refresh updates the others and never replaces typed text. The edits are
 * saved as one undo step by `saveDraft`, on unmount, and when the app leaves the foreground.
 */
export function useTaskDraft(taskId: string) {
  const store = useAppStore();
  const { device } = useGateways();
  const { persistence } = useServices();
  const [draft, setDraft] = useState<Partial<TaskFields>>({});

  function editDraft(edits: Partial<TaskFields>) {
    setDraft((previousDraft) => ({ ...previousDraft, ...edits }));
  }

  /** Keeps the draft when the task is no longer open. */
  function saveDraft() {
    const task = selectTask(store.getState(), taskId);
    if (!task) return;
    editTask(store, task, getChangedFields(task, draft));
    setDraft({});
  }

  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    const unsubscribe = device.subscribeToForeground((isForeground) => {
      if (isForeground) return;
      saveLatestDraft();
      // The app can be suspended before a debounced save would run.
      void persistence.flushState();
    });
    return () => {
      unsubscribe();
      saveLatestDraft();
    };
  }, [device, persistence]);

  return { draft, editDraft, saveDraft };
}
