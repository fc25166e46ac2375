import type { DocumentLine } from '@crm/domain/entities/billing-document';
import { formatLineRows, formatTotalRows } from '@crm/domain/format/document-lines';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { CardList } from '../../../ui/card.tsx';
import { useField } from '../../../ui/form/field-frame.tsx';
import type { Form } from '../../../ui/form/use-form.ts';
import { type MenuAction, MenuButton } from '../../../ui/menu-button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Section } from '../../../ui/section.tsx';
import { Column, Row } from '../../../ui/stack.tsx';
import { DocumentLineRow, TotalRows } from './line-rows.tsx';
import { type LineEditor, useLineEditor } from './use-line-editor.ts';

function listLineActions(
  { itemLines, moveLine, removeLine }: LineEditor,
  index: number,
): (MenuAction | false)[] {
  return [
    index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveLine(index, -1) },
    index < itemLines.length - 1 && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => moveLine(index, 1),
    },
    { label: 'Remove line', icon: Trash, isDestructive: true, onPress: () => removeLine(index) },
  ];
}

export function LinesField<V extends { lines: DocumentLine[] }>({
  form,
  currency,
}: {
  form: Form<V>;
  currency: string;
}): ReactNode {
  const { value, setValue, error } = useField<DocumentLine[]>(form, 'lines');
  const lines = value ?? [];
  const editor = useLineEditor(lines, currency, setValue);
  const hasLines = lines.length > 0;
  const discountRows = formatLineRows({ lines: lines.filter((line) => line.discount), currency });

  return (
    <Section
      title="Lines"
      action={hasLines ? { label: 'Discount', onPress: editor.editDiscount } : undefined}
    >
      <Column gap={8}>
        {hasLines && (
          <CardList>
            {formatLineRows({ lines: editor.itemLines, currency }).map((row) => (
              <DocumentLineRow
                key={row.index}
                row={row}
                onPress={() => editor.editLine(row.index)}
                trailingControl={
                  <MenuButton
                    title={row.description}
                    label={`More actions: ${row.description}`}
                    actions={listLineActions(editor, row.index)}
                  />
                }
              />
            ))}
            {discountRows.map((row) => (
              <DocumentLineRow key={row.index} row={row} onPress={editor.editDiscount} />
            ))}
            <TotalRows rows={formatTotalRows({ lines, currency })} />
          </CardList>
        )}
        {error && <Notice tone="danger" message={error} />}
        <Row style={{ flexWrap: 'wrap' }}>
          <Button label="Add from catalog" icon={Tag} onPress={editor.addCatalogLine} />
          <Button label="Add line" icon={Plus} onPress={editor.addLine} />
        </Row>
      </Column>
    </Section>
  );
}
