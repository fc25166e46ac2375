import type { RecordOf } from '@crm/domain/schema/registry';
import type { Catalog } from './catalog.mts';
import type { EventIds } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';

type CueRow = [
  startTime: string,
  title: string,
  /** A vendor's key, or an index into the Owner and the members. */
  responsible: keyof Catalog['vendorIds'] | 0 | 1 | 2,
  durationMinutes?: number,
  notes?: string,
];

const CUES_BY_FUNCTION_TITLE: Record<string, CueRow[]> = {
  Mehndi: [
    ['08:30', 'Marigold canopy and low seating set up', 'florist', 120],
    ['11:00', 'Welcome the families', 0],
    ['12:45', 'Chaat counters open', 'caterer', 60],
  ],
  Sangeet: [
    ['16:30', 'Sound check and dance rehearsal', 'technician', 90],
    ['19:30', 'Doors open', 1],
    ['20:15', 'Entrance of the couple', 0, 10],
    ['20:30', 'Family performances', 'technician', 75, 'The cousins’ dance is a surprise.'],
    ['22:00', 'First set', 'band', 60],
    ['00:45', 'Shuttles leave for the hotel', 2],
  ],
  Haldi: [
    ['07:30', 'Poolside flowers and floor covers', 'florist', 60],
    ['09:00', 'The elders begin the haldi', 1],
  ],
  Ceremony: [
    ['12:00', 'Mandap dressed', 'florist', 150],
    ['15:15', 'The baraat sets off from the gatehouse', 2, 40],
    ['16:00', 'The families greet each other', 0, 20, 'Seat Sunita Rao first, by the ramp.'],
    ['16:30', 'Entrance of the bride', 1],
    ['17:15', 'Pheras', 0],
    ['18:30', 'Family photographs by the lake', 'photographer', 30],
  ],
  Dinner: [
    ['20:00', 'First course served', 'caterer'],
    ['21:15', 'Speeches', 0, 25],
    ['23:00', 'Vidaai; car at the main entrance', 2],
  ],
  Reception: [
    ['16:30', 'Cake delivered and assembled', 'baker', 45],
    ['18:00', 'Drinks and canapés', 'caterer', 60],
    ['21:00', 'First dance', 'band'],
  ],
  Keynote: [
    ['07:30', 'Sound, slides and stream checked', 'technician', 60],
    ['08:45', 'Registration opens', 1],
    ['09:30', 'Opening keynote', 0, 45],
  ],
};

export async function createCues({ owner, members }: Team, { vendorIds }: Catalog): Promise<void> {
  const memberIds = [owner, ...members].map(({ member }) => member.id);
  const functions: RecordOf<'functions'>[] = await owner.listRecords('functions');
  const cues = functions.flatMap((eventFunction) =>
    (CUES_BY_FUNCTION_TITLE[eventFunction.title] ?? []).map(
      ([startTime, title, responsible, durationMinutes, notes]) => ({
        functionId: eventFunction.id,
        startTime,
        title,
        durationMinutes,
        notes,
        ...(typeof responsible === 'number'
          ? { assigneeId: memberIds[responsible] }
          : { vendorId: vendorIds[responsible] }),
      }),
    ),
  );
  await createRecords(owner, 'cues', cues);
}

export async function createTemplate({ owner }: Team, eventIds: EventIds): Promise<void> {
  await owner.call('POST', `/v1/events/${eventIds.summit}/save-as-template`, {
    name: 'Two-day summit',
  });
}
