import { returnToWorkspaces } from '@/components/app/openScreen';
import { openNewReminder } from '@/components/app/openSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useScopeDate } from '@/hooks/useScopeDate';
import { formatDayHeading } from '@/lib/dates/labels';
import type { Scope } from '@/types/scope';

import { OverflowMenu } from './OverflowMenu';
import { Toolbar } from './Toolbar';

interface ScopeHeaderProps {
  scope: Scope;
  onStartSelection: () => void;
}

export function ScopeHeader({ scope, onStartSelection }: ScopeHeaderProps) {
  const dateFormat = useDateFormat();
  const date = useScopeDate(scope.kind);

  return (
    <>
      <ScreenHeader
        title={scope.name}
        eyebrow={date ? formatDayHeading(date, dateFormat) : undefined}
        back={scope.kind === 'workspace' ? { label: 'Workspaces', onPress: returnToWorkspaces } : undefined}
        actions={
          <>
            <OverflowMenu scope={scope} onStartSelection={onStartSelection} />
            <IconButton
              icon="plus"
              label="Add reminder"
              variant="primary"
              onPress={() => openNewReminder(scope.id)}
            />
          </>
        }
      />
      <Toolbar scope={scope} />
    </>
  );
}
