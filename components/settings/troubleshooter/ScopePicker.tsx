import { useState } from 'react';

import { Menu } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Scope } from '@/types/scope';

interface ScopePickerProps {
  scopes: Scope[];
  selectedScope: Scope;
  onSelect: (scopeId: string) => void;
}

export function ScopePicker({ scopes, selectedScope, onSelect }: ScopePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const items = scopes.map(({ id, name }) => ({
    label: name,
    isChecked: id === selectedScope.id,
    onPress: () => onSelect(id),
  }));

  return (
    <>
      <RowGroup>
        <Row label="Where are you stuck?" value={selectedScope.name} onPress={() => setIsOpen(true)} />
      </RowGroup>
      <Menu
        isOpen={isOpen}
        title="Day or workspace"
        sections={[{ items }]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
