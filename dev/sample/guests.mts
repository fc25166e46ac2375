import type { Rsvp } from '@crm/domain/entities/guest';
import type { EventIds } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';
import { getFictionalPhone } from './values.mts';

const HOUSEHOLD_SIZE = 4;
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

function getGuestName(index: number): string {
  const familyName = FAMILY_NAMES[Math.floor(index / HOUSEHOLD_SIZE) % FAMILY_NAMES.length];
  return (
    NAMES_IN_OTHER_SCRIPTS[index] ?? `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${familyName}`
  );
}

function getRsvp(index: number): Rsvp {
  if (index % 17 === 5) return 'no';
  return index % 7 === 3 ? 'pending' : 'yes';
}

export async function createGuests({ owner }: Team, eventIds: EventIds): Promise<void> {
  const guestLists = [
    { eventId: eventIds.wedding, firstIndex: 0, guestCount: 600 },
    { eventId: eventIds.summit, firstIndex: 600, guestCount: 240 },
    { eventId: eventIds.anniversary, firstIndex: 840, guestCount: 60 },
  ];
  for (const { eventId, firstIndex, guestCount } of guestLists) {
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
      };
    });
    await createRecords(owner, 'guests', guests);
  }
}
