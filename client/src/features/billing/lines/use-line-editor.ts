import type { DocumentLine } from '@crm/domain/entities/billing-document';
import { buildLineValues } from '@crm/domain/rules/catalog';
import { applyDiscount, findDiscount, listItemLines } from '@crm/domain/rules/discount';
import { useClient } from '../../../data/client-context.tsx';
import { findRecord } from '../../../data/record-queries.ts';
import { useViewer } from '../../../data/viewer.ts';
import { pickRecord } from '../../../ui/form/record-picker.tsx';
import type { Draft } from '../../../ui/form/use-form.ts';
import { SERVICE_SOURCE } from '../../services/service-field.tsx';
import { openDiscountDialog } from './discount-dialog.tsx';
import { openLineDialog } from './line-dialog.tsx';

/** Each `index` counts `itemLines`. */
export interface LineEditor {
  itemLines: DocumentLine[];
  addLine: (initialValues?: Draft<DocumentLine>) => Promise<void>;
  addCatalogLine: () => Promise<void>;
  editLine: (index: number) => Promise<void>;
  moveLine: (index: number, offset: number) => void;
  removeLine: (index: number) => void;
  editDiscount: () => Promise<void>;
}

/** Every change recomputes the discount's lines. */
export function useLineEditor(
  lines: DocumentLine[],
  currency: string,
  setLines: (lines: DocumentLine[]) => void,
): LineEditor {
  const { copy } = useClient();
  const { workspace } = useViewer();
  const itemLines = listItemLines(lines);
  const discount = findDiscount(lines);
  const setItemLines = (nextLines: DocumentLine[]): void =>
    setLines(applyDiscount(nextLines, discount));

  async function addLine(initialValues: Draft<DocumentLine> = {}): Promise<void> {
    const taxRate = workspace.defaultTaxRate ?? itemLines.at(-1)?.taxRate;
    const line = await openLineDialog({
      title: 'New line',
      currency,
      initialValues: { taxRate, ...initialValues },
    });
    if (line) setItemLines([...itemLines, line]);
  }

  return {
    itemLines,
    addLine,
    async addCatalogLine() {
      const serviceId = await pickRecord({ title: 'From the catalog', source: SERVICE_SOURCE });
      const service = await findRecord(copy.db, 'services', serviceId);
      if (!service) return;
      const { name, price } = buildLineValues(service, {
        catalogCurrency: workspace.currency,
        lineCurrency: currency,
      });
      await addLine({ description: name, price, serviceId });
    },
    async editLine(index) {
      const initialValues = itemLines[index] ?? {};
      const editedLine = await openLineDialog({ title: 'Edit line', currency, initialValues });
      if (!editedLine) return;
      setItemLines(itemLines.map((line, lineIndex) => (lineIndex === index ? editedLine : line)));
    },
    moveLine(index, offset) {
      const nextLines = [...itemLines];
      const movedLines = nextLines.splice(index, 1);
      nextLines.splice(index + offset, 0, ...movedLines);
      setItemLines(nextLines);
    },
    removeLine: (index) => setItemLines(itemLines.filter((_, lineIndex) => lineIndex !== index)),
    async editDiscount() {
      const nextDiscount = await openDiscountDialog({ discount, currency });
      if (nextDiscount) setLines(applyDiscount(itemLines, nextDiscount));
    },
  };
}
