import { createContext, useContext } from 'react';

export type TaskMenuName = 'actions' | 'lists' | 'delete';
export type OpenTaskMenu = (taskId: string, menuName: TaskMenuName) => void;

export const TaskMenuContext = createContext<OpenTaskMenu | null>(null);

export function useOpenTaskMenu(): OpenTaskMenu {
  const openTaskMenu = useContext(TaskMenuContext);
  if (!openTaskMenu) throw new Error('useOpenTaskMenu must be called inside TaskMenuProvider');
  return openTaskMenu;
}
