import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { TaskFields } from '@/types/task';

import { DeleteTasksDialog } from './DeleteTasksDialog';

export function DeleteTaskButton({ task, onDelete }: { task: TaskFields; onDelete: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructive"
        icon="trash"
        label="Delete reminder"
        marginTop="auto"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteTasksDialog
        isOpen={isConfirming}
        tasks={[task]}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
