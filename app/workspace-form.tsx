import { WorkspaceFormSheet } from '@/components/workspaces/WorkspaceFormSheet';
import { useSearchParam } from '@/hooks/useSearchParam';

export default function WorkspaceFormRoute() {
  const scopeId = useSearchParam('scopeId');
  return <WorkspaceFormSheet key={scopeId} scopeId={scopeId} />;
}
