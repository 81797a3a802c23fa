import { type Control, Controller } from 'react-hook-form';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { MAX_PRIORITY_COUNT } from '@/lib/ranking';

import type { WorkspaceFormInput, WorkspaceFormOutput } from './workspaceFormSchema';

interface WorkspaceFieldsProps {
  control: Control<WorkspaceFormInput, unknown, WorkspaceFormOutput>;
  shouldFocusName: boolean;
}

export function WorkspaceFields({ control, shouldFocusName }: WorkspaceFieldsProps) {
  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="A project, or a part of your life"
            autoFocus={shouldFocusName}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Description"
            placeholder="Optional"
            multiline
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="k"
        render={({ field }) => (
          <RowGroup>
            <Row
              label="Priority count"
              detail={field.value === 1 ? 'Find only your #1' : `Rank your top ${field.value}`}
              value={
                <Stepper
                  label="priority count"
                  value={field.value}
                  min={1}
                  max={MAX_PRIORITY_COUNT}
                  onChange={field.onChange}
                />
              }
            />
          </RowGroup>
        )}
      />
    </>
  );
}
