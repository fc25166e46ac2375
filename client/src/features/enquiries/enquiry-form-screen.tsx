import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { LinkCard } from '../links/link-card.tsx';
import { SettingsRow } from '../settings/settings-row.tsx';

const TITLE = 'Enquiry form';
const PATH = '/settings/enquiry-form';

export const ENQUIRY_FORM_ACTION: IconAction = {
  label: TITLE,
  icon: Inbox,
  onPress: () => router.push(PATH),
};

export function EnquiryFormRow(): ReactNode {
  return (
    <SettingsRow
      title={TITLE}
      subtitle="A link that brings in new leads"
      icon={Inbox}
      path={PATH}
    />
  );
}

export function EnquiryFormScreen(): ReactNode {
  return (
    <Screen title={TITLE} backPath="/settings">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <LinkCard
          subject={{ kind: 'enquiry' }}
          description="Put this link on your website or send it in a chat. Anyone with it can tell you about their event, without an account."
        />
        <Section title="How it works">
          <CardList>
            <DetailRow
              label="They tell you"
              value="Their name and how to reach them, the occasion, date, guests, budget and a message"
            />
            <DetailRow
              label="You get"
              value="A New lead with its contact, due for follow-up today"
            />
            <DetailRow
              label="You see it"
              value="At the top of the Dashboard, until you move it on from New"
            />
          </CardList>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
