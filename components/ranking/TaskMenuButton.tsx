import { IconButton } from '@/components/ui/IconButton';
import type { ColorToken } from '@/constants/design/colors';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { Task } from '@/types/task';

import { useOpenTaskMenu } from './taskMenuContext';

export function TaskMenuButton({ task, color }: { task: Task; color?: ColorToken }) {
  const openTaskMenu = useOpenTaskMenu();
  return (
    <IconButton
      icon="moreVertical"
      iconSize={18}
      color={color}
      label={`Actions for ${getDisplayTitle(task)}`}
      onPress={() => openTaskMenu(task.id, 'actions')}
    />
  );
}
