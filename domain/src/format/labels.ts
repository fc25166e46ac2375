import type { ActivityType } from '../entities/activity.ts';
import type { EventStatus } from '../entities/event.ts';
import type { Rsvp } from '../entities/guest.ts';
import type { LeadStage } from '../entities/lead.ts';

export const LEAD_STAGE_LABELS: Record<LeadStage, string> = {
  new: 'New',
  contacted: 'Contacted',
  qualified: 'Qualified',
  proposal: 'Proposal',
  won: 'Won',
  lost: 'Lost',
};

export const EVENT_STATUS_LABELS: Record<EventStatus, string> = {
  planned: 'Planned',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = {
  call: 'Call',
  email: 'E-mail',
  meeting: 'Meeting',
  note: 'Note',
};

export const RSVP_LABELS: Record<Rsvp, string> = { yes: 'Yes', pending: 'Pending', no: 'No' };

/** Joins the parts of a subtitle, skipping the absent ones. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
