import type {
  ImportEntityName,
  ImportParameters,
  ImportQuestion,
  ImportResult,
} from '@crm/domain/api/imports';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { Card, CardList } from '../../ui/card.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { REGION_OPTIONS } from '../../ui/form/locale-options.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { ColumnMapping } from './column-mapping.tsx';
import type { ImportSource } from './import-requests.ts';

const MAX_OFFERED_HEADER_ROW = 10;

interface SettingProps {
  preview: ImportResult;
  parameters: ImportParameters;
  onChange: (parameters: ImportParameters) => void;
}

function describeHeaderRow(rowNumber: number): string {
  return rowNumber === 0 ? 'None: every row is imported' : `Row ${rowNumber}`;
}

function QuestionCard({
  question: { parameter, message, options, answer },
  parameters,
  onChange,
}: SettingProps & { question: ImportQuestion }): ReactNode {
  // The other choices were made for the previous sheet's rows.
  const keptParameters = parameter === 'sheet' ? {} : parameters;
  return (
    <Card isPadded>
      <Column>
        <Text variant={answer === null ? 'strong' : 'body'}>{message}</Text>
        <SegmentedControl
          label={message}
          options={options}
          value={parameters[parameter] ?? null}
          onChange={(value) => onChange({ ...keptParameters, [parameter]: value })}
        />
      </Column>
    </Card>
  );
}

function SharedPhoneOffer({ preview, parameters, onChange }: SettingProps): ReactNode {
  const isAccepted = parameters.addWithoutPhone === 'true';
  const guestCount = preview.skipped.filter((row) => row.canAddWithoutPhone).length;
  const onPress = (): void => onChange({ ...parameters, addWithoutPhone: String(!isAccepted) });
  if (isAccepted) {
    return (
      <Notice
        tone="info"
        message="Guests whose number belongs to another guest are added without it."
        action={{ label: 'Skip them instead', needsConnection: true, onPress }}
      />
    );
  }
  return (
    guestCount > 0 && (
      <Notice
        tone="warning"
        message={`${formatCount(guestCount, 'guest has', 'guests have')} the same number as another guest, and will be skipped.`}
        action={{ label: 'Add without the number', needsConnection: true, onPress }}
      />
    )
  );
}

function RegionRow({ parameters, onChange }: SettingProps): ReactNode {
  const { workspace } = useViewer();
  const region = parameters.region ?? workspace.region;
  const title = 'Country of numbers without a country code';

  async function chooseRegion(): Promise<void> {
    const option = await chooseOption({ title, options: REGION_OPTIONS, selectedValue: region });
    if (option) onChange({ ...parameters, region: option.value });
  }

  const regionName = REGION_OPTIONS.find(({ value }) => value === region)?.label;
  return <DetailRow label={title} value={regionName} onPress={chooseRegion} />;
}

function HeaderRow({ preview, parameters, onChange }: SettingProps): ReactNode {
  const title = 'Column names (rows above them are left out)';

  async function chooseHeaderRow(): Promise<void> {
    const options = Array.from({ length: MAX_OFFERED_HEADER_ROW + 1 }, (_, value) => ({
      value,
      label: describeHeaderRow(value),
    }));
    const option = await chooseOption({ title, options, selectedValue: preview.headerRow });
    if (option) onChange({ ...parameters, headerRow: String(option.value) });
  }

  return (
    <DetailRow
      label={title}
      value={describeHeaderRow(preview.headerRow)}
      onPress={chooseHeaderRow}
    />
  );
}

export function ImportSettings({
  entityName,
  source,
  ...props
}: SettingProps & { entityName: ImportEntityName; source: ImportSource }): ReactNode {
  const { preview, parameters, onChange } = props;
  const { skipped, warnings } = preview;
  const hasColumns = source.hasColumns && preview.columns.length > 0;
  const hasPhones = preview.columns.some(({ field }) => field === 'phone');
  return (
    <>
      <Text tone="muted">
        {joinDetails(
          source.name,
          skipped.length > 0 && formatCount(skipped.length, 'skipped row'),
          warnings.length > 0 && formatCount(warnings.length, 'warning'),
        )}
      </Text>
      {preview.questions.map((question) => (
        <QuestionCard key={question.parameter} question={question} {...props} />
      ))}
      <SharedPhoneOffer {...props} />
      {(hasColumns || hasPhones) && (
        <CardList>
          {hasColumns && (
            <ColumnMapping
              extraFieldLabels={preview.extraFieldLabels}
              entityName={entityName}
              columns={preview.columns}
              requestedMapping={parameters.mapping}
              onChange={(mapping) => onChange({ ...parameters, mapping })}
            />
          )}
          {hasColumns && <HeaderRow {...props} />}
          {hasPhones && <RegionRow {...props} />}
        </CardList>
      )}
    </>
  );
}
