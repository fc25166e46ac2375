import { activity } from './activity.ts';
import { appointment } from './appointment.ts';
import { attachment } from './attachment.ts';
import { checklistItem } from './checklist-item.ts';
import { company } from './company.ts';
import { contact } from './contact.ts';
import { cue } from './cue.ts';
import { eventDay } from './event-day.ts';
import { eventFunction } from './event-function.ts';
import { eventService } from './event-service.ts';
import { event } from './event.ts';
import { expense } from './expense.ts';
import { guest } from './guest.ts';
import { inventoryAllocation } from './inventory-allocation.ts';
import { inventoryItem } from './inventory-item.ts';
import { invitation } from './invitation.ts';
import { invoice } from './invoice.ts';
import { lead } from './lead.ts';
import { member } from './member.ts';
import { party } from './party.ts';
import { payment } from './payment.ts';
import { quote } from './quote.ts';
import { service } from './service.ts';
import { stageChange } from './stage-change.ts';
import { table } from './table.ts';
import { task } from './task.ts';
import { template } from './template.ts';
import { vendor } from './vendor.ts';
import { workspace } from './workspace.ts';

/**
 * Each key names a table, a route and a list in the sync response. An initial sync sends the
 * entities in this order, so those that the dashboard reads come first.
 */
export const entities = {
  workspaces: workspace,
  members: member,
  events: event,
  'event-days': eventDay,
  functions: eventFunction,
  appointments: appointment,
  leads: lead,
  tasks: task,
  contacts: contact,
  companies: company,
  vendors: vendor,
  services: service,
  'event-services': eventService,
  expenses: expense,
  payments: payment,
  invoices: invoice,
  quotes: quote,
  'inventory-items': inventoryItem,
  'inventory-allocations': inventoryAllocation,
  'checklist-items': checklistItem,
  cues: cue,
  templates: template,
  attachments: attachment,
  activities: activity,
  'stage-changes': stageChange,
  tables: table,
  parties: party,
  guests: guest,
  invitations: invitation,
};
