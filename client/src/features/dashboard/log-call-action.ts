import { isClosedStage } from '@crm/domain/entities/lead';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { Client } from '../../data/client.ts';
import { findRecord } from '../../data/record-queries.ts';
import { pickRecord } from '../../ui/form/record-picker.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { showToast } from '../../ui/toast.tsx';
import { openActivityDialog } from '../leads/activity-dialog.tsx';
import { openFollowUpDialog } from '../leads/follow-up-dialog.tsx';
import { LEAD_PICKER_SOURCE } from '../leads/lead-picker-source.ts';

async function logCall({ copy }: Client): Promise<void> {
  const leadId = await pickRecord({ title: 'Log a call: which lead?', source: LEAD_PICKER_SOURCE });
  if (leadId === null) return;
  const activity = await openActivityDialog({ initialValues: { leadId, type: 'call' } });
  const lead = await findRecord(copy.db, 'leads', leadId);
  if (!activity || !lead) return;
  const followUpAction = {
    label: 'Set follow-up',
    onPress: (): unknown => openFollowUpDialog(lead),
  };
  showToast('Added to the timeline.', isClosedStage(lead.stage) ? undefined : followUpAction);
}

export function createLogCallAction(client: Client): IconAction {
  return {
    label: 'Log a call',
    icon: PhoneCall,
    needsConnection: true,
    onPress: () => logCall(client),
  };
}
