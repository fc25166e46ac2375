import type { Actor } from '../rules/permissions.ts';
import type { EntityName } from '../schema/registry.ts';

/** The entity that each kind's `targetId` names. Deleting that record withdraws its links. */
export const SUBJECT_ENTITY_BY_LINK_KIND = {
  calendar: null,
  quote: 'quotes',
  invoice: 'invoices',
  rsvp: 'guests',
  'run-sheet': 'events',
  enquiry: null,
} satisfies Record<string, EntityName | null>;

export type LinkKind = keyof typeof SUBJECT_ENTITY_BY_LINK_KIND;

export const LINK_KINDS = Object.keys(SUBJECT_ENTITY_BY_LINK_KIND) as LinkKind[];

export interface LinkSubject {
  kind: LinkKind;
  targetId: string | null;
  /** Narrows the page to one vendor's part of the subject. */
  vendorId: string | null;
}

export interface SharedLink extends LinkSubject {
  id: string;
  url: string;
  /** The member who created the link. Removing them withdraws it. */
  memberId: string;
  createdAt: string;
}

export function getSubjectEntity(kind: LinkKind): EntityName | null {
  return SUBJECT_ENTITY_BY_LINK_KIND[kind];
}

export function canWithdrawLink(actor: Actor, link: Pick<SharedLink, 'memberId'>): boolean {
  return actor.role === 'owner' || link.memberId === actor.id;
}
