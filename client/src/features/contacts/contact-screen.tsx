import { formatContactName } from '@crm/domain/entities/contact';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/record-queries.ts';
import { CardList } from '../../ui/card.tsx';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { goBack, openRecord } from '../../ui/navigation.ts';
import { createAddAction, createEditAction } from '../../ui/record-actions.ts';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section, SectionColumns } from '../../ui/section.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { renderBillingAddressRows } from '../billing/billing-address.tsx';
import { EmailRow, PhoneRow } from './address-row.tsx';
import { CreationRow } from './creation-row.tsx';
import { useMergeAction } from './duplicates/merge-action.ts';
import { HistorySections } from './history-sections.tsx';

function ContactView({ contact }: { contact: RecordOf<'contacts'> }): ReactNode {
  const { id: contactId, companyId, phone, email } = contact;
  const name = formatContactName(contact);
  const company = useRecord('companies', companyId);
  const mergeAction = useMergeAction(contact);
  const deleteAction = useDeleteAction({
    entityName: 'contacts',
    record: contact,
    onDeleted: () => goBack('/contacts'),
  });

  return (
    <Screen
      title={name}
      subtitle="Contact"
      backPath="/contacts"
      primaryAction={createAddAction('Add lead', 'leads', {
        contactId,
        ...(companyId && { companyId }),
      })}
      actions={[createEditAction('contacts', contactId)]}
      menuActions={[
        createAddAction('Add appointment', 'appointments', { contactId }),
        mergeAction,
        deleteAction,
      ]}
    >
      <ScrollBody>
        <SectionColumns>
          <Section title="Details">
            <CardList>
              {phone !== null && <PhoneRow name={name} phone={phone} />}
              {email !== null && <EmailRow name={name} email={email} />}
              {company && (
                <DetailRow
                  label="Company"
                  value={company.name}
                  onPress={() => openRecord('companies', company.id)}
                />
              )}
              {renderBillingAddressRows(contact)}
              <CreationRow record={contact} />
            </CardList>
          </Section>
          <HistorySections filter={{ contactId }} />
        </SectionColumns>
      </ScrollBody>
    </Screen>
  );
}

export function ContactScreen(): ReactNode {
  return (
    <RecordLoader entityName="contacts">
      {(contact) => <ContactView contact={contact} />}
    </RecordLoader>
  );
}
