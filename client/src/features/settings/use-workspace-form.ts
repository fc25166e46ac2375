import { workspace as workspaceEntity } from '@crm/domain/entities/workspace';
import type { ValuesOf } from '@crm/domain/schema/registry';
import { pickChangedValues } from '@crm/domain/schema/validate';
import { useState } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { type Form, useForm } from '../../ui/form/use-form.ts';

/** Edits any of the workspace's fields, and sends those that changed since the form opened. */
export function useWorkspaceForm(): Form<ValuesOf<'workspaces'>> {
  const client = useClient();
  const [previous] = useState(useViewer().workspace);
  return useForm({
    group: workspaceEntity,
    previous,
    save: (values) =>
      sendWrite(client, {
        method: 'PATCH',
        path: '/v1/workspace',
        body: pickChangedValues(previous, values),
      }),
  });
}
