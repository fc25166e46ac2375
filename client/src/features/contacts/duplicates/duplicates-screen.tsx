import { formatContactName } from '@crm/domain/entities/contact';
import { joinDetails } from '@crm/domain/format/labels';
import { describeSharedAddresses, resolveMergePair } from '@crm/domain/rules/contact-merge';
import { formatPhone } from '@crm/domain/rules/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { usePagedQuery } from '../../../data/use-live-query.ts';
import { useViewer } from '../../../data/viewer.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListRow, RowFrame } from '../../../ui/list/list-row.tsx';
import { RecordList } from '../../../ui/list/record-list.tsx';
import { openRecord } from '../../../ui/navigation.ts';
import { Screen } from '../../../ui/screen/screen.tsx';
import { Fill } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { dismissPair } from './dismiss-pair.ts';
import { type DuplicatePair, listDuplicatePairs } from './duplicate-queries.ts';
import { MERGE_FORBIDDEN_MESSAGE } from './merge-action.ts';
import { openMergeDialog } from './merge-dialog.tsx';

function DuplicatePairRow({ pair }: { pair: DuplicatePair }): ReactNode {
  const { older, newer } = pair;
  const client = useClient();
  const { member, workspace } = useViewer();
  const mergePair = resolveMergePair(member, older, newer);
  const names = `${formatContactName(older)} and ${formatContactName(newer)}`;
  return (
    <>
      {[older, newer].map((contact, index) => (
        <ListRow
          key={index}
          title={formatContactName(contact)}
          subtitle={joinDetails(
            contact.phone && formatPhone(contact.phone, workspace.region),
            contact.email,
          )}
          hasChevron
          onPress={() => openRecord('contacts', contact.id)}
        />
      ))}
      <RowFrame>
        <Fill>
          <Text variant="label" tone="warning">
            Same {describeSharedAddresses(older, newer)}
          </Text>
          {!mergePair && <Text variant="secondary">{MERGE_FORBIDDEN_MESSAGE}</Text>}
        </Fill>
        <Button
          label="Keep both"
          accessibilityLabel={`Keep both ${names}`}
          variant="text"
          needsConnection
          onPress={() => dismissPair(client, pair)}
        />
        {mergePair && (
          <Button
            label="Merge…"
            accessibilityLabel={`Merge ${names}`}
            needsConnection
            onPress={() => openMergeDialog(mergePair)}
          />
        )}
      </RowFrame>
    </>
  );
}

export function DuplicatesScreen(): ReactNode {
  const pairs = usePagedQuery(listDuplicatePairs, null);
  return (
    <Screen title="Duplicate contacts" backPath="/contacts">
      <RecordList
        {...pairs}
        renderRow={(pair) => <DuplicatePairRow pair={pair} />}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title="No duplicates"
            message="Contacts who share a phone number or an e-mail address appear here, until you merge them or keep both."
          />
        }
      />
    </Screen>
  );
}
