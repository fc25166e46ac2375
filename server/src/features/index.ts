import { accountsFeature } from './accounts/index.ts';
import { attachmentsFeature } from './attachments/index.ts';
import { billingFeature } from './billing/index.ts';
import { brandingFeature } from './branding/index.ts';
import { calendarFeature } from './calendar/index.ts';
import { checkInFeature } from './check-in/index.ts';
import { contactsFeature } from './contacts/index.ts';
import { enquiriesFeature } from './enquiries/index.ts';
import { eventsFeature } from './events/index.ts';
import { exportsFeature } from './exports/index.ts';
import type { Feature } from './feature.ts';
import { guestsFeature } from './guests/index.ts';
import { importsFeature } from './imports/index.ts';
import { inventoryFeature } from './inventory/index.ts';
import { leadsFeature } from './leads/index.ts';
import { linksFeature } from './links/index.ts';
import { mailFeature } from './mail/index.ts';
import { membersFeature } from './members/index.ts';
import { paymentsFeature } from './payments/index.ts';
import { postponingFeature } from './postponing/index.ts';
import { reportsFeature } from './reports/index.ts';
import { rsvpFeature } from './rsvp/index.ts';
import { runSheetFeature } from './run-sheet/index.ts';
import { seatingFeature } from './seating/index.ts';
import { templatesFeature } from './templates/index.ts';
import { workspaceFeature } from './workspace/index.ts';

/** Hooks run in this order. */
export const features: readonly Feature[] = [
  accountsFeature,
  workspaceFeature,
  membersFeature,
  mailFeature,
  contactsFeature,
  leadsFeature,
  eventsFeature,
  billingFeature,
  paymentsFeature,
  guestsFeature,
  rsvpFeature,
  seatingFeature,
  checkInFeature,
  inventoryFeature,
  runSheetFeature,
  templatesFeature,
  postponingFeature,
  attachmentsFeature,
  reportsFeature,
  importsFeature,
  exportsFeature,
  linksFeature,
  brandingFeature,
  calendarFeature,
  enquiriesFeature,
];
