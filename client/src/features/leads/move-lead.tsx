import { UserFacingError } from '@crm/domain/api/errors';
import type { LeadStage } from '@crm/domain/entities/lead';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { router } from 'expo-router';
import type { Client } from '../../data/client.ts';
import { updateOptimistically } from '../../data/optimistic-updates.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { openDialog } from '../../ui/dialogs/dialog-host.tsx';
import { toOptions } from '../../ui/options.ts';
import { showToast } from '../../ui/toast.tsx';
import { offerToCloseTasks } from '../tasks/close-open-tasks.ts';
import { LostReasonDialog } from './lost-reason-dialog.tsx';
import type { LeadSummary } from './pipeline-queries.ts';

export function openConversionForm(leadId: string): void {
  router.push(`/leads/${leadId}/convert`);
}

export async function moveLead(client: Client, lead: LeadSummary, stage: LeadStage): Promise<void> {
  if (stage === lead.stage) return;
  if (lead.eventId !== null)
    throw new UserFacingError('This lead stays Won while its event exists.');

  if (stage === 'lost') {
    const lostLead = await openDialog((close) => <LostReasonDialog lead={lead} onClose={close} />);
    if (lostLead) await offerToCloseTasks(client, { parentType: 'lead', parentId: lead.id });
    return;
  }

  await updateOptimistically(client, 'leads', lead, { stage });
  if (stage === 'won')
    showToast('Lead won.', { label: 'Convert', onPress: () => openConversionForm(lead.id) });
}

export async function chooseLeadStage(client: Client, lead: LeadSummary): Promise<void> {
  const options = toOptions(LEAD_STAGE_LABELS).map((option) => ({
    ...option,
    isDisabled: lead.eventId !== null && option.value !== 'won',
    description:
      lead.eventId !== null && option.value === 'won'
        ? 'It stays Won while its event exists.'
        : null,
  }));
  const option = await chooseOption({
    title: `Move ${lead.title} to`,
    options,
    selectedValue: lead.stage,
  });
  if (option) await moveLead(client, lead, option.value);
}
