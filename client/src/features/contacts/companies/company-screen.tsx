import { formatContactName } from '@crm/domain/entities/contact';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { CardList } from '../../../ui/card.tsx';
import { DetailRow } from '../../../ui/list/list-row.tsx';
import { ListSection } from '../../../ui/list/list-section.tsx';
import { goBack } from '../../../ui/navigation.ts';
import { createAddAction, createEditAction } from '../../../ui/record-actions.ts';
import { RecordLoader } from '../../../ui/screen/record-loader.tsx';
import { Screen, ScrollBody } from '../../../ui/screen/screen.tsx';
import { Section, SectionColumns } from '../../../ui/section.tsx';
import { Column } from '../../../ui/stack.tsx';
import { useDeleteAction } from '../../../ui/use-delete-action.ts';
import { renderBillingAddressRows } from '../../billing/billing-address.tsx';
import { EmailRow, PhoneRow } from '../address-row.tsx';
import { listCompanyContacts } from '../contact-queries.ts';
import { CreationRow } from '../creation-row.tsx';
import { DirectoryRow } from '../directory-row.tsx';
import { HistorySections } from '../history-sections.tsx';
import { COMPANY_LIST_PATH } from './company-form.tsx';

function CompanyView({ company }: { company: RecordOf<'companies'> }): ReactNode {
  const { id: companyId, name, phone, email, notes } = company;
  const deleteAction = useDeleteAction({
    entityName: 'companies',
    record: company,
    onDeleted: () => goBack(COMPANY_LIST_PATH),
  });

  return (
    <Screen
      title={name}
      subtitle="Company"
      backPath={COMPANY_LIST_PATH}
      primaryAction={createAddAction('Add lead', 'leads', { companyId })}
      actions={[createEditAction('companies', companyId)]}
      menuActions={[deleteAction]}
    >
      <ScrollBody>
        <SectionColumns>
          <Column>
            <Section title="Details">
              <CardList>
                {phone !== null && <PhoneRow name={name} phone={phone} />}
                {email !== null && <EmailRow name={name} email={email} />}
                {renderBillingAddressRows(company)}
                {notes !== null && <DetailRow label="Notes" value={notes} />}
                <CreationRow record={company} />
              </CardList>
            </Section>
            <ListSection
              title="People"
              action={createAddAction('Add', 'contacts', { companyId })}
              listRows={listCompanyContacts}
              filter={companyId}
              renderRow={(contact) => (
                <DirectoryRow
                  entityName="contacts"
                  record={contact}
                  name={formatContactName(contact)}
                />
              )}
              emptyMessage="Add the people you deal with at this company."
            />
          </Column>
          <HistorySections filter={{ companyId }} />
        </SectionColumns>
      </ScrollBody>
    </Screen>
  );
}

export function CompanyScreen(): ReactNode {
  return (
    <RecordLoader entityName="companies">
      {(company) => <CompanyView company={company} />}
    </RecordLoader>
  );
}
