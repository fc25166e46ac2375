import type { Rsvp } from '@crm/domain/entities/guest';
import type { ValuesOf } from '@crm/domain/schema/registry';
import type { EventIds } from './events.mts';
import { createInvitations, MEAL_CHOICES } from './invitations.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getFictionalPhone, getRelativeDate } from './values.mts';

const HOUSEHOLD_SIZE = 4;
const WEDDING_GUEST_COUNT = 600;
/** Contacts and vendors use the indexes below this one. */
const FIRST_PHONE_INDEX = 100;

const GIVEN_NAMES = `Anil Sunita Zoë Owen José Hana Idris Kavya Rohan Maeve Luca Nadia Theo Ingrid
  Vikram Chloé Mateo Farah Declan Yuki Arjun Beatriz Callum Divya Emeka Freya Gustavo Helen Ishaan
  Jolanta Kofi Leila Miles Nisha Oscar Paloma Quentin Rhea Samir Tess Umar Aarav Abigail Aditi
  Alice Amit Bridget Carlos Deepa Edward Esha Fiona Gauri Harish Imogen Isha James Karan Lakshmi
  Liam Manav Margaret Neha Nikhil Olivia Patrick Pooja Rahul Rosa Sanjay Simon Sneha Sophie Tarun
  Uma Varun Vera William Ximena Yash Yusuf Zain Zara`.split(/\s+/);

const FAMILY_NAMES = `Rao Ellis Núñez Sato Bello Iyer Walsh Menon Kowalski Haddad Reddy Lindqvist
  Pereira Shah O'Connor Nguyễn Desai Müller Adeyemi Kaplan Joshi Romano Bhatt Larsen Chaudhry Dubois
  Pillai Yılmaz Grant Kulkarni Novák Fraser Mehta Costa Whitaker Varma Park`.split(/\s+/);

const NAMES_IN_OTHER_SCRIPTS = [
  'अनन्या शर्मा',
  'राजेश वर्मा',
  '王美玲',
  '陈伟',
  'ليلى منصور',
  'عمر الخطيب',
  'Ольга Соколова',
  'Дмитрий Орлов',
];

function getFamilyName(index: number): string | undefined {
  return FAMILY_NAMES[Math.floor(index / HOUSEHOLD_SIZE) % FAMILY_NAMES.length];
}

function getGuestName(index: number): string {
  const familyName = getFamilyName(index);
  return (
    NAMES_IN_OTHER_SCRIPTS[index] ?? `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${familyName}`
  );
}

function getRsvp(index: number): Rsvp {
  if (index % 17 === 5) return 'no';
  return index % 7 === 3 ? 'pending' : 'yes';
}

function getWeddingDetails(index: number, partyIds: string[]): Partial<ValuesOf<'guests'>> {
  const householdIndex = Math.floor(index / HOUSEHOLD_SIZE);
  const travel = {
    room: String(200 + householdIndex),
    arrivalDate: getRelativeDate(7),
    arrivalTime: '15:30',
  };
  return {
    partyId: partyIds[householdIndex],
    tags: [householdIndex % 2 === 0 ? "Bride's side" : "Groom's side"],
    meal: getRsvp(index) === 'yes' ? MEAL_CHOICES[(index % 7) % MEAL_CHOICES.length] : null,
    dietaryNeeds: index % 23 === 0 ? 'Nut allergy' : null,
    notes: index % 41 === 0 ? 'Step-free access' : null,
    ...(householdIndex % 9 === 0 && travel),
  };
}

export async function createGuests({ owner }: Team, eventIds: EventIds): Promise<void> {
  const parties = Array.from({ length: WEDDING_GUEST_COUNT / HOUSEHOLD_SIZE }, (_, index) => ({
    eventId: eventIds.wedding,
    name: `${getFamilyName(index * HOUSEHOLD_SIZE)} family`,
  }));
  const partyIds = await createRecords(owner, 'parties', parties);
  const guestLists = [
    { eventId: eventIds.wedding, firstIndex: 0, guestCount: WEDDING_GUEST_COUNT },
    { eventId: eventIds.summit, firstIndex: 600, guestCount: 240 },
    { eventId: eventIds.anniversary, firstIndex: 840, guestCount: 60 },
  ];
  for (const { eventId, firstIndex, guestCount } of guestLists) {
    const isWedding = eventId === eventIds.wedding;
    const guests = Array.from({ length: guestCount }, (_, offset) => {
      const index = firstIndex + offset;
      const isFirstInHousehold = index % HOUSEHOLD_SIZE === 0;
      return {
        eventId,
        name: getGuestName(index),
        rsvp: getRsvp(index),
        phone: isFirstInHousehold
          ? getFictionalPhone(FIRST_PHONE_INDEX + index / HOUSEHOLD_SIZE)
          : null,
        email: index % 2 === 0 ? `guest${index + 1}@example.com` : null,
        ...(isWedding && getWeddingDetails(index, partyIds)),
      };
    });
    const guestIds = await createRecords(owner, 'guests', guests);
    if (isWedding) await createInvitations(owner, eventId, guestIds);
  }
}
