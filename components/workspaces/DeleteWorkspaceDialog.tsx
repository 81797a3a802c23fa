import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppStore } from '@/hooks/useAppStore';
import { deleteWorkspace } from '@/stores/actions/scopes';
import type { Scope } from '@/types/scope';

interface DeleteWorkspaceDialogProps {
  workspace: Scope;
  isOpen: boolean;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteWorkspaceDialog({ workspace, isOpen, onDeleted, onClose }: DeleteWorkspaceDialogProps) {
  const store = useAppStore();

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={`Delete “${workspace.name}”?`}
      message="Your reminders, lists and comparisons stay as they are."
      confirmLabel="Delete"
      onConfirm={() => {
        deleteWorkspace(store, workspace.id);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
