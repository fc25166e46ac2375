import type { DocumentState } from '../rules/document-states.ts';

export const MESSAGE_PURPOSES = ['document', 'reminder'] as const;
export type MessagePurpose = (typeof MESSAGE_PURPOSES)[number];

/** The text that goes with a document's link; null where its state rules that purpose out. */
export type DocumentMessages = Record<MessagePurpose, string | null>;

const OUTSTANDING_STATES = new Set<DocumentState>(['issued', 'due', 'part_paid', 'overdue']);
const SETTLED_STATES = new Set<DocumentState>(['accepted', 'paid']);

interface MessageValues {
  state: DocumentState;
  /** Such as "quote Q-0007 for Garden wedding". */
  name: string;
  total: string;
  balance: string;
  /** The valid-until date or the due date. */
  deadline: string | null;
}

function describeNextStep({ state, balance, deadline }: MessageValues): string {
  if (state === 'issued') return `You can accept it online${deadline ? ` until ${deadline}` : ''}.`;
  return `Payment of ${balance} ${state === 'overdue' ? 'was' : 'is'} due on ${deadline}.`;
}

export function composeDocumentMessages(values: MessageValues): DocumentMessages {
  const { state, name, total } = values;
  const introduction = `Here is your ${name}, with a total of ${total}.`;
  if (!OUTSTANDING_STATES.has(state)) {
    return { document: SETTLED_STATES.has(state) ? introduction : null, reminder: null };
  }
  const nextStep = describeNextStep(values);
  return {
    document: `${introduction} ${nextStep}`,
    reminder: `This is a friendly reminder of your ${name}. ${nextStep}`,
  };
}
