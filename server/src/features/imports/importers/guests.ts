import type { ImportField } from '@crm/domain/api/imports';
import { formatContactName } from '@crm/domain/entities/contact';
import type { Rsvp } from '@crm/domain/entities/guest';
import type { Importer } from '../importer.ts';
import { indexChoices, toMatchKey } from '../match-key.ts';
import type { RowReader } from '../values/row-reader.ts';
import { PERSON_ALIASES, readPerson } from './person-columns.ts';
import { type GuestValues, planGuests } from './plan-guests.ts';

type GuestRow = RowReader<ImportField<'guests'>>;

const RSVP_CHOICES = indexChoices<Rsvp>({
  yes: `y, true, 1, ✓, ✔, attending, will attend, accept, accepts, accepted, confirmed, coming, going,
    checked in, attended, ja, oui, si, sim`,
  no: `n, false, 0, not attending, will not attend, regret, regrets, decline, declines, declined,
    not coming, not going, cancelled, canceled, nein, non, nao, nee`,
  pending: `maybe, invited, no response, no reply, not responded, awaiting, awaiting reply, waiting,
    tentative, unknown, tbc, tbd, n/a, ?, -`,
});

const UNNAMED_COMPANION = /^(guest|plus one|plus 1|\+ ?1)$/i;

/** Reads the partner and children of a row that holds a whole household. */
function listCompanionNames(row: GuestRow, hostName: string): string[] {
  const lastNames = row.readTextList('companionLastName');
  return row
    .readTextList('companionName')
    .map((firstName, index) =>
      UNNAMED_COMPANION.test(firstName ?? '')
        ? `Guest of ${hostName}`
        : formatContactName({ firstName, lastName: lastNames[index] ?? null }),
    )
    .filter((name) => name !== '');
}

function readParty(row: GuestRow, hostName: string, hasCompanions: boolean): GuestValues['party'] {
  const name = row.readText('party');
  if (name !== null) return { key: `name ${toMatchKey(name)}`, name };
  return hasCompanions ? { key: `row ${row.number}`, name: hostName } : null;
}

export const guestImporter: Importer<ImportField<'guests'>, GuestValues> = {
  aliases: {
    ...PERSON_ALIASES,
    name: `guest name, guest names, attendee name, ${PERSON_ALIASES.name}, guest, attendee, invitee`,
    rsvp: `rsvp status, wedding day rsvp, wedding rsvp, attendee status, attending, attendance,
      coming, response, reply, confirmed, status`,
    party: 'party name, household, household name',
    companionName: `partner first name, partner name, spouse name, plus one name, child first name,
      child name`,
    companionLastName: 'partner last name, child last name',
  },
  repeatableFields: ['phone', 'email', 'companionName', 'companionLastName'],

  readRow(row) {
    const { name, phone, email } = readPerson(row);
    if (name === null) return [];
    const rsvp = row.readChoice('rsvp', RSVP_CHOICES) ?? 'pending';
    const companionNames = listCompanionNames(row, name);
    const party = readParty(row, name, companionNames.length > 0);
    return [
      { name, phone, email, rsvp, party },
      ...companionNames.map((companion) => ({
        name: companion,
        phone: null,
        email: null,
        rsvp,
        party,
      })),
    ];
  },

  planRows: planGuests,
};
