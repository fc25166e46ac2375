import type { ImportField } from '@crm/domain/api/imports';
import { formatContactName } from '@crm/domain/entities/contact';
import { formatPlusOneName, type Rsvp } from '@crm/domain/entities/guest';
import { listEventFunctions } from '@crm/domain/queries/schedule';
import { buildFunctionHeaders } from '@crm/domain/rules/function-headers';
import type { Importer } from '../importer.ts';
import { indexChoices, toMatchKey } from '../match-key.ts';
import type { RowReader } from '../values/row-reader.ts';
import type { GuestValues } from './guest-records.ts';
import { PERSON_ALIASES, readPerson } from './person-columns.ts';
import { planGuests } from './plan-guests.ts';

type GuestRow = RowReader<ImportField<'guests'>>;

const YES_WORDS = `y, attending, will attend, accept, accepts, accepted, confirmed, coming, going,
  checked in, attended, ja, oui, si, sim`;
const NO_WORDS = `n, not attending, will not attend, regret, regrets, decline, declines, declined,
  not coming, not going, cancelled, canceled, nein, non, nao, nee`;
const PENDING_WORDS = `maybe, no response, no reply, not responded, awaiting,
  awaiting reply, waiting, tentative, unknown, tbc, tbd, ?`;

const RSVP_CHOICES = indexChoices<Rsvp>({
  yes: `${YES_WORDS}, true, 1, ✓, ✔`,
  no: `${NO_WORDS}, false, 0`,
  pending: `${PENDING_WORDS}, invited, n/a, -`,
});

/** Under a function, a mere mark says that the guest is invited; the row's RSVP is the answer. */
const INVITATION_CHOICES = indexChoices<Rsvp | 'invited' | 'not invited'>({
  yes: YES_WORDS,
  no: NO_WORDS,
  pending: PENDING_WORDS,
  invited: 'x, true, 1, ✓, ✔',
  'not invited': 'false, 0, n/a, -, –, —',
});

const UNNAMED_COMPANION = /^(guest|plus one|plus 1|\+ ?1)$/i;

/** Reads the partner and children of a row that holds a whole household. */
function listCompanions(
  row: GuestRow,
  hostName: string,
): Pick<GuestValues, 'name' | 'plusOneOf'>[] {
  const lastNames = row.readTextList('companionLastName');
  return row
    .readTextList('companionName')
    .map((firstName, index) =>
      UNNAMED_COMPANION.test(firstName ?? '')
        ? { name: formatPlusOneName(hostName), plusOneOf: hostName }
        : {
            name: formatContactName({ firstName, lastName: lastNames[index] ?? null }),
            plusOneOf: null,
          },
    )
    .filter(({ name }) => name !== '');
}

function readParty(row: GuestRow, hostName: string, hasCompanions: boolean): GuestValues['party'] {
  const name = row.readText('party');
  const number = row.readText('partyNumber');
  if (name !== null || number !== null) {
    return { key: `name ${toMatchKey(name, number)}`, name: name ?? hostName };
  }
  return hasCompanions ? { key: `row ${row.number}`, name: hostName } : null;
}

/** The extra fields are the ids of the event's functions. */
function readInvitations(row: RowReader, guestRsvp: Rsvp): GuestValues['rsvpByFunctionId'] {
  const entries = row.context.mappedExtraFields.map((functionId) => {
    const choice = row.readChoice(functionId, INVITATION_CHOICES);
    if (choice === 'invited') return [functionId, guestRsvp] as const;
    return [functionId, choice === 'not invited' ? null : choice] as const;
  });
  return Object.fromEntries(entries);
}

export const guestImporter: Importer<ImportField<'guests'>, GuestValues> = {
  aliases: {
    ...PERSON_ALIASES,
    name: `guest name, guest names, attendee name, ${PERSON_ALIASES.name}, guest, attendee, invitee`,
    firstName: `guest first name, attendee first name, ${PERSON_ALIASES.firstName}`,
    lastName: `guest last name, attendee last name, ${PERSON_ALIASES.lastName}`,
    phone: `${PERSON_ALIASES.phone}, guest phone`,
    email: `${PERSON_ALIASES.email}, guest email, attendee email`,
    rsvp: `rsvp status, wedding day rsvp, wedding rsvp, attendee status, attending, attendance,
      will you attend, will you be attending, coming, response, reply, confirmed, status`,
    party: 'party name, household, household name',
    partyNumber: 'party id, household id',
    tags: 'tag',
    meal: 'meal choice, meal preference, entree, menu',
    dietaryNeeds: 'dietary requirements, dietary restrictions, dietary, diet, allergies',
    notes: 'note, my notes, comments, remarks',
    room: 'room number, hotel room',
    arrivalDate: 'arrival, arrives',
    companionName: `partner first name, partner name, spouse name, plus one name, child first name,
      child name`,
    companionLastName: 'partner last name, child last name',
  },
  repeatableFields: ['phone', 'email', 'companionName', 'companionLastName'],

  async loadExtraFieldLabels(db, { eventId }) {
    return eventId ? buildFunctionHeaders(await listEventFunctions(db, eventId)) : {};
  },

  readRow(row) {
    const { name, phone, email } = readPerson(row);
    if (name === null) return [];
    const companions = listCompanions(row, name);
    const arrival = row.readDateParts('arrivalDate');
    const rsvp = row.readChoice('rsvp', RSVP_CHOICES) ?? 'pending';
    const householdValues = {
      rsvp,
      rsvpByFunctionId: readInvitations(row, rsvp),
      party: readParty(row, name, companions.length > 0),
      tags: row.readLabels('tags') ?? [],
      room: row.readText('room'),
      arrivalDate: arrival?.date ?? null,
      arrivalTime: row.readTime('arrivalTime') ?? arrival?.time ?? null,
    };
    return [
      {
        name,
        phone,
        email,
        ...householdValues,
        plusOneOf: row.readText('plusOneOf'),
        meal: row.readText('meal'),
        dietaryNeeds: row.readText('dietaryNeeds'),
        notes: row.readNotes('notes'),
      },
      ...companions.map((companion) => ({
        ...companion,
        phone: null,
        email: null,
        ...householdValues,
      })),
    ];
  },

  planRows: planGuests,
};
