import { formatContactName } from '@crm/domain/entities/contact';
import { formatNumber } from '@crm/domain/format/count';
import { formatMoney } from '@crm/domain/format/money';
import { formatPhone } from '@crm/domain/rules/phone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatLongDate } from '../../format/format-date.ts';
import type { Enquiry } from './parse-enquiry.ts';

type Workspace = RecordOf<'workspaces'>;

function joinLines(...lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Leaves out the details that `savedContact` already has. */
function describeSender(
  { name, email, phone }: Enquiry,
  { region }: Workspace,
  savedContact?: RecordOf<'contacts'>,
): string {
  const hasSameName = savedContact !== undefined && name === formatContactName(savedContact);
  const hasSameEmail = email?.toLowerCase() === savedContact?.email?.toLowerCase();
  const hasSamePhone = phone === savedContact?.phone;
  return joinLines(
    !hasSameName && `Name: ${name}`,
    !hasSameEmail && email && `E-mail: ${email}`,
    !hasSamePhone && phone && `Phone: ${formatPhone(phone, region)}`,
  );
}

export function formatLeadTitle({ name, occasion }: Enquiry): string {
  return occasion === null ? `Enquiry from ${name}` : `${occasion} – ${name}`;
}

/** The message, and the details that differ from `contact`. Empty when there are neither. */
export function formatLeadNote(
  enquiry: Enquiry,
  workspace: Workspace,
  contact: RecordOf<'contacts'>,
): string {
  const differences = describeSender(enquiry, workspace, contact);
  const paragraphs = [
    enquiry.message,
    differences && joinLines('These details differ from the saved contact:', differences),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function listMailParagraphs(enquiry: Enquiry, workspace: Workspace): string[] {
  const { eventDate, guestCount, budget, message } = enquiry;
  const eventDetails = joinLines(
    eventDate !== null && `Date: ${formatLongDate(eventDate)}`,
    guestCount !== null && `Guests: ${formatNumber(guestCount)}`,
    budget !== null && `Budget: ${formatMoney(budget, workspace.currency)}`,
  );
  return [describeSender(enquiry, workspace), eventDetails, message ?? ''].filter(Boolean);
}
