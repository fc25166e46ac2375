import { formatContactName } from '@crm/domain/entities/contact';
import { EVENT_STATUS_LABELS, joinDetails, LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Funnel from 'lucide-react-native/icons/funnel';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { formatEventDates } from '../events/format-event-dates.ts';

/** In display order. */
export const SEARCHED_ENTITIES = [
  'contacts',
  'companies',
  'events',
  'leads',
  'guests',
  'vendors',
  'tasks',
] as const;
export type SearchedEntity = (typeof SEARCHED_ENTITIES)[number];

export interface ResultDescription {
  title: string;
  detail?: string | null;
  phone?: string | null;
  /** The lead or event that contains the record. */
  parentId?: string;
}

interface SearchSource<Name extends SearchedEntity> {
  label: string;
  pluralLabel: string;
  icon: LucideIcon;
  describeRecord: (record: RecordOf<Name>) => ResultDescription;
}

export const SEARCH_SOURCES: { [Name in SearchedEntity]: SearchSource<Name> } = {
  contacts: {
    label: 'Contact',
    pluralLabel: 'Contacts',
    icon: User,
    describeRecord: (contact) => ({
      title: formatContactName(contact),
      detail: contact.email,
      phone: contact.phone,
    }),
  },
  companies: {
    label: 'Company',
    pluralLabel: 'Companies',
    icon: Building,
    describeRecord: ({ name, email, phone }) => ({ title: name, detail: email, phone }),
  },
  events: {
    label: 'Event',
    pluralLabel: 'Events',
    icon: CalendarHeart,
    describeRecord: (event) => ({
      title: event.name,
      detail: joinDetails(formatEventDates(event), EVENT_STATUS_LABELS[event.status]),
    }),
  },
  leads: {
    label: 'Lead',
    pluralLabel: 'Leads',
    icon: Funnel,
    describeRecord: ({ title, stage, value, currency }) => ({
      title,
      detail: joinDetails(LEAD_STAGE_LABELS[stage], value > 0 && formatMoney(value, currency)),
    }),
  },
  guests: {
    label: 'Guest',
    pluralLabel: 'Guests',
    icon: Ticket,
    describeRecord: ({ name, phone, eventId }) => ({ title: name, phone, parentId: eventId }),
  },
  vendors: {
    label: 'Vendor',
    pluralLabel: 'Vendors',
    icon: Store,
    describeRecord: ({ name, category, phone }) => ({ title: name, detail: category, phone }),
  },
  tasks: {
    label: 'Task',
    pluralLabel: 'Tasks',
    icon: CircleCheck,
    describeRecord: ({ title, status, parentId }) => ({
      title,
      detail: status === 'done' ? 'Done' : null,
      parentId,
    }),
  },
};
