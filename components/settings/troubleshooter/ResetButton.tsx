import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppStore } from '@/hooks/useAppStore';
import { resetScope } from '@/stores/actions/comparisons';
import type { Scope } from '@/types/scope';

export function ResetButton({ scope }: { scope: Scope }) {
  const store = useAppStore();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="destructive"
        icon="reset"
        label="Reset comparisons"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={`Reset ${scope.name}?`}
        message="You’ll rank its tasks from scratch. Other days and workspaces with the same tasks may ask again. Your reminders don’t change."
        confirmLabel="Reset"
        onConfirm={() => resetScope(store, scope.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
