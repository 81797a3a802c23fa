import { type PropsWithChildren, useCallback, useState } from 'react';

import { DeleteTasksDialog } from '@/components/tasks/DeleteTasksDialog';
import { ListMenu } from '@/components/tasks/ListMenu';
import { Menu } from '@/components/ui/Menu';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useAppStore } from '@/hooks/useAppStore';
import { getDisplayTitle } from '@/lib/tasks/title';
import { deleteTasks, moveTasks } from '@/stores/actions/tasks';
import { selectTask } from '@/stores/selectors/tasks';
import type { Scope } from '@/types/scope';

import { type OpenTaskMenu, TaskMenuContext, type TaskMenuName } from './taskMenuContext';
import { buildTaskMenuSections } from './taskMenuSections';

/** Hosts one set of menus for all tasks of a screen, so that a row needs none of its own. */
export function TaskMenuProvider({ scope, children }: PropsWithChildren<{ scope: Scope }>) {
  const store = useAppStore();
  const [taskId, setTaskId] = useState('');
  const [menuName, setMenuName] = useState<TaskMenuName | null>(null);
  const task = useAppSelector((state) => selectTask(state, taskId));
  // A menu closes with its task, and must stay closed when the task returns.
  if (!task && menuName !== null) setMenuName(null);

  const openTaskMenu = useCallback<OpenTaskMenu>((nextTaskId, nextMenuName) => {
    setTaskId(nextTaskId);
    setMenuName(nextMenuName);
  }, []);

  function closeMenu() {
    setMenuName(null);
  }

  return (
    <TaskMenuContext value={openTaskMenu}>
      {children}
      <Menu
        isOpen={menuName === 'actions'}
        title={task && getDisplayTitle(task)}
        sections={
          task && menuName === 'actions' ? buildTaskMenuSections({ store, scope, task, openTaskMenu }) : []
        }
        onClose={closeMenu}
      />
      <ListMenu
        isOpen={menuName === 'lists'}
        selectedListId={task?.listId}
        onSelect={(listId) => moveTasks(store, [taskId], listId)}
        onClose={closeMenu}
      />
      <DeleteTasksDialog
        isOpen={menuName === 'delete'}
        tasks={task ? [task] : []}
        onConfirm={() => deleteTasks(store, [taskId])}
        onClose={closeMenu}
      />
    </TaskMenuContext>
  );
}
