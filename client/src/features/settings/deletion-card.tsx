import { confirmPasswordFields } from '@crm/domain/api/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { endSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { FormError } from '../../ui/form/form-parts.tsx';
import { PasswordField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';

interface DeletionCardProps {
  target: 'account' | 'workspace';
  consequences: string;
}

export function DeletionCard({ target, consequences }: DeletionCardProps): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: confirmPasswordFields },
    async save(body) {
      // A password manager may have filled the field in, so the password alone shows no intent.
      const isConfirmed = await confirmAction({
        title: `Delete your ${target}?`,
        message: 'This cannot be undone.',
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await client.api.send({ method: 'POST', path: `/v1/${target}/delete`, body });
      await endSession(client, 'requested');
      showToast(`Your ${target} was deleted.`);
    },
  });

  return (
    <Card isPadded style={{ gap: 16 }}>
      <Text>{consequences}</Text>
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <FormError form={form} />
      <Button
        label={`Delete my ${target}`}
        variant="danger"
        needsConnection
        isLoading={form.isSaving}
        onPress={form.submit}
      />
    </Card>
  );
}
