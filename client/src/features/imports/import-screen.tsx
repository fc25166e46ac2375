import { IMPORT_ENTITY_NAMES, type ImportResult } from '@crm/domain/api/imports';
import { canWrite } from '@crm/domain/rules/permissions';
import { getEntity } from '@crm/domain/schema/registry';
import { Redirect, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { confirmDiscard } from '../../ui/dialogs/confirm-action.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { Screen } from '../../ui/screen/screen.tsx';
import { AddressBookStep } from './address-book-step.tsx';
import { FileStep } from './file-step.tsx';
import type { ImportSource, ImportTarget } from './import-requests.ts';
import { PreviewStep } from './preview-step.tsx';
import { ResultStep } from './result-step.tsx';

function ImportSteps({ target, overline }: { target: ImportTarget; overline?: string }): ReactNode {
  const { addressBook } = useClient().ports;
  const isFromContacts = useLocalSearchParams<{ from?: string }>().from === 'contacts';
  const [source, setSource] = useState<ImportSource | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const title = isFromContacts
    ? 'Import from contacts'
    : `Import ${getEntity(target.entityName).label.plural}`;

  // Unlike a file, pasted rows and picked contacts are lost when the screen closes.
  usePreventRemove(typeof source?.body === 'string' && result === null, ({ repeat }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      setSource(null);
      repeat();
    });
  });

  return (
    <Screen title={title} overline={overline} backPath={target.listPath}>
      {/* Stays mounted, so that pasted text and selected contacts survive a look at the preview. */}
      <View style={{ flex: 1, display: source ? 'none' : 'flex' }}>
        {isFromContacts && addressBook ? (
          <AddressBookStep target={target} addressBook={addressBook} onChoose={setSource} />
        ) : (
          <FileStep target={target} isVCardOnly={isFromContacts} onChoose={setSource} />
        )}
      </View>
      {source && !result && (
        <PreviewStep
          target={target}
          source={source}
          onCancel={() => setSource(null)}
          onImported={setResult}
        />
      )}
      {result && <ResultStep target={target} result={result} onUndone={() => setResult(null)} />}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const { entity, eventId } = useLocalSearchParams<{ entity: string; eventId?: string }>();
  const { member } = useViewer();
  const entityName = IMPORT_ENTITY_NAMES.find((name) => name === entity);
  if (!entityName || !canWrite(member, entityName)) return <Redirect href="/" />;

  if (!('eventId' in getEntity(entityName).fields)) {
    return <ImportSteps target={{ entityName, scope: {}, listPath: `/${entityName}` }} />;
  }
  return (
    <RecordLoader entityName="events" id={eventId}>
      {({ id, name }) => (
        <ImportSteps
          overline={name}
          target={{
            entityName,
            scope: { eventId: id },
            listPath: `/events/${id}?tab=${entityName}`,
          }}
        />
      )}
    </RecordLoader>
  );
}
