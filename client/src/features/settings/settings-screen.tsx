import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { toOptions } from '../../ui/options.ts';
import { ScrollBody, SecondaryScreen } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { type Appearance, useAppearance } from '../../ui/theme-provider.tsx';
import { EnquiryFormRow } from '../enquiries/enquiry-form-screen.tsx';
import { WorkspaceExportRow } from '../exports/export-archives.tsx';
import { AccountSection } from './account-section.tsx';
import { SettingsRow } from './settings-row.tsx';

const APPEARANCE_OPTIONS = toOptions<Appearance>({
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
});

export function SettingsScreen(): ReactNode {
  const { member, workspace } = useViewer();
  const { appearance, setAppearance } = useAppearance();
  const isOwner = member.role === 'owner';

  return (
    <SecondaryScreen title="Settings">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Section title="You">
          <CardList>
            <SettingsRow
              title="Profile"
              subtitle={member.displayName}
              icon={User}
              path="/settings/profile"
            />
            <SettingsRow
              title="Calendar feed"
              subtitle="For Google, Apple and Outlook"
              icon={CalendarDays}
              path="/settings/calendar"
            />
          </CardList>
        </Section>
        <Section title="Your business">
          <CardList>
            {isOwner && (
              <SettingsRow
                title="Workspace"
                subtitle={`${workspace.name} · ${workspace.currency}`}
                icon={Building}
                path="/settings/workspace"
              />
            )}
            {isOwner && (
              <SettingsRow
                title="Business details"
                subtitle="Logo, address and terms on quotes and invoices"
                icon={ReceiptText}
                path="/settings/business"
              />
            )}
            <EnquiryFormRow />
            {isOwner && <WorkspaceExportRow />}
          </CardList>
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <AccountSection />
      </ScrollBody>
    </SecondaryScreen>
  );
}
