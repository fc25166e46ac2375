import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import type { Action } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { openExternalUrl } from '../../ui/external-url.ts';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { LinkCard } from './link-card.tsx';

function createSubscribeAction(url: string): Action {
  return {
    label: 'Subscribe',
    icon: CalendarPlus,
    onPress: () => openExternalUrl(url.replace(/^https?:/, 'webcal:')),
  };
}

export function CalendarFeedScreen(): ReactNode {
  return (
    <Screen title="Calendar feed" backPath="/settings">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <LinkCard
          subject={{ kind: 'calendar' }}
          description="See your appointments, and the team's event days and functions, in your own calendar. Anyone with the link can read them, so keep it private."
          createMainAction={createSubscribeAction}
        />
        <Section title="Where to paste the link">
          <CardList>
            <DetailRow label="Google Calendar" value="Other calendars, then From URL" />
            <DetailRow label="Apple Calendar" value="Calendars, then Add Subscription Calendar" />
            <DetailRow label="Outlook" value="Add calendar, then Subscribe from web" />
          </CardList>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
