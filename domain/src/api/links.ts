import type { Actor } from '../rules/permissions.ts';
import type { EntityName } from '../schema/registry.ts';

/** The entities that each kind's `targetId` may name. Deleting that record withdraws its links. */
const SUBJECT_ENTITIES_BY_LINK_KIND = {
  calendar: [],
  quote: ['quotes'],
  invoice: ['invoices'],
  rsvp: ['guests', 'parties'],
  'run-sheet': ['events'],
  enquiry: [],
} satisfies Record<string, EntityName[]>;

export type LinkKind = keyof typeof SUBJECT_ENTITIES_BY_LINK_KIND;

export const LINK_KINDS = Object.keys(SUBJECT_ENTITIES_BY_LINK_KIND) as LinkKind[];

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

export function listSubjectEntities(kind: LinkKind): EntityName[] {
  return SUBJECT_ENTITIES_BY_LINK_KIND[kind];
}

export function canWithdrawLink(actor: Actor, link: Pick<SharedLink, 'memberId'>): boolean {
  return actor.role === 'owner' || link.memberId === actor.id;
}
