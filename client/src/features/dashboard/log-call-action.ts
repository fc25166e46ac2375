import PhoneCall from 'lucide-react-native/icons/phone-call';
import { pickRecord } from '../../ui/form/record-picker.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { openActivityDialog } from '../leads/activity-dialog.tsx';
import { LEAD_PICKER_SOURCE } from '../leads/lead-picker-source.ts';

export const LOG_CALL_ACTION: IconAction = {
  label: 'Log a call',
  icon: PhoneCall,
  needsConnection: true,
  async onPress() {
    const leadId = await pickRecord({
      title: 'Log a call: which lead?',
      source: LEAD_PICKER_SOURCE,
    });
    if (leadId !== null) await openActivityDialog({ initialValues: { leadId, type: 'call' } });
  },
};
