// The one view model behind a document's screen, its client page and its PDF.
import type { BillingDetails, DocumentEntityName } from '../entities/billing-document.ts';
import {
  formatLineRows,
  formatTotalRows,
  type LineRow,
  type TotalRow,
} from '../format/document-lines.ts';
import { composeDocumentMessages, type DocumentMessages } from '../format/document-messages.ts';
import { formatDocumentTitle } from '../format/documents.ts';
import { formatExactMoney } from '../format/money.ts';
import { type DocumentState, getInvoiceState, getQuoteState } from '../rules/document-states.ts';
import { getEntity, type RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';
import {
  type BillingDocument,
  buildBusinessDetails,
  loadDocumentContext,
} from './document-context.ts';
import { findInvoiceBalance } from './invoice-balances.ts';

export interface ViewOptions {
  workspace: RecordOf<'workspaces'>;
  /** The calendar date in the workspace's zone. */
  today: string;
  /** Undefined means the device's. */
  locale?: string;
  formatDate: (date: string) => string;
  formatInstant: (instant: string) => string;
}

export interface LabelledText {
  label: string;
  value: string;
}

export interface AddressBlock {
  label: string;
  name: string;
  /** May span several lines. */
  details: string;
}

export interface DocumentView {
  /** Such as "Invoice INV-0042". */
  heading: string;
  title: string | null;
  businessName: string;
  state: DocumentState;
  addresses: AddressBlock[];
  facts: LabelledText[];
  lines: LineRow[];
  hasTax: boolean;
  totals: TotalRow[];
  /** The long texts under the totals. */
  sections: LabelledText[];
  messages: DocumentMessages;
}

/** Null values are left out of the view. */
type TextByLabel = Record<string, string | null>;

/** What differs between a quote and an invoice. */
interface Specifics {
  entityName: DocumentEntityName;
  state: DocumentState;
  deadline: string | null;
  facts: TextByLabel;
  paidAmount: number;
  paymentInstructions: string | null;
}

function getQuoteSpecifics(quote: RecordOf<'quotes'>, options: ViewOptions): Specifics {
  const { validUntil, version, status, answeredAt, answeredBy } = quote;
  const deadline = validUntil && options.formatDate(validUntil);
  const answer = status === 'declined' ? 'Declined' : 'Accepted';
  return {
    entityName: 'quotes',
    state: getQuoteState(quote, options.today),
    deadline,
    facts: {
      'Valid until': deadline,
      Version: version > 1 ? String(version) : null,
      [`${answer} by`]: answeredBy,
      [answer]: answeredAt && options.formatInstant(answeredAt),
    },
    paidAmount: 0,
    paymentInstructions: null,
  };
}

async function loadInvoiceSpecifics(
  db: Reader,
  invoice: RecordOf<'invoices'>,
  { workspace, today, formatDate, formatInstant }: ViewOptions,
): Promise<Specifics> {
  const { id, status, dueOn, voidedAt } = invoice;
  const balance = status === 'issued' ? await findInvoiceBalance(db, id, today) : null;
  const paidAmount = balance?.paidAmount ?? 0;
  const deadline = formatDate(dueOn);
  const instructionsByStatus = {
    draft: workspace.paymentInstructions,
    issued: invoice.paymentInstructions,
    void: null,
  };
  return {
    entityName: 'invoices',
    state: getInvoiceState(invoice, paidAmount, today),
    deadline,
    facts: { 'Due date': deadline, Voided: voidedAt && formatInstant(voidedAt) },
    paidAmount,
    paymentInstructions: instructionsByStatus[status],
  };
}

function listPresentTexts(textByLabel: TextByLabel): LabelledText[] {
  return Object.entries(textByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function formatAddressBlock(label: string, billingDetails: BillingDetails): AddressBlock {
  const { name, contactName, address, taxNumber } = billingDetails;
  const lines = [contactName, address, taxNumber && `Tax number: ${taxNumber}`];
  return { label, name, details: lines.filter(Boolean).join('\n') };
}

/** A draft shows the current details of business and client; an issued document, its own copy. */
export async function buildDocumentView(
  db: Reader,
  document: BillingDocument,
  options: ViewOptions,
): Promise<DocumentView> {
  const { workspace, locale, formatDate } = options;
  const { title, number, status, issuedOn, currency, total, terms } = document;
  const { entityName, state, deadline, facts, paidAmount, paymentInstructions } =
    'dueOn' in document
      ? await loadInvoiceSpecifics(db, document, options)
      : getQuoteSpecifics(document, options);
  const businessDetails = document.businessDetails ?? buildBusinessDetails(workspace);
  const { clientDetails } = status === 'draft' ? await loadDocumentContext(db, document) : document;

  return {
    heading: formatDocumentTitle(entityName, document),
    title,
    businessName: businessDetails.name,
    state,
    addresses: [
      formatAddressBlock('From', businessDetails),
      ...(clientDetails ? [formatAddressBlock('To', clientDetails)] : []),
    ],
    facts: listPresentTexts({ Issued: issuedOn && formatDate(issuedOn), ...facts }),
    lines: formatLineRows(document, locale),
    hasTax: document.lines.some((line) => line.taxRate > 0),
    totals: formatTotalRows({ ...document, paidAmount }, locale),
    sections: listPresentTexts({ 'How to pay': paymentInstructions, Terms: terms }),
    messages: composeDocumentMessages({
      state,
      name: `${getEntity(entityName).label.singular} ${number}${title ? ` for ${title}` : ''}`,
      total: formatExactMoney(total, currency, locale),
      balance: formatExactMoney(total - paidAmount, currency, locale),
      deadline,
    }),
  };
}
