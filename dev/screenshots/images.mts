import type { RecordOf } from '@crm/domain/schema/registry';
import type { AppPage } from '../../test/support/app-page.ts';
import type { Sample } from '../sample/create-sample.mts';

const GUEST_NAME = 'Aarav Kaplan';

export interface Screen {
  device: 'phone' | 'desktop';
  path: string;
  /** Runs after the navigation, for a state that has no path of its own. */
  interact?: (app: AppPage) => Promise<void>;
  /** Text that appears only once the screen's records have loaded. */
  expectedText: string | RegExp;
}

/** Returns the screens of each image, from left to right, by the image's name. */
export async function listImages({
  owner,
  eventIds,
  leadIds,
}: Sample): Promise<Record<string, Screen[]>> {
  async function createLinkPath(kind: string, targetId?: string): Promise<string> {
    const { url } = await owner.call('POST', '/v1/links', { kind, targetId });
    return new URL(url).pathname;
  }

  const functions: RecordOf<'functions'>[] = await owner.listRecords('functions');
  const dinnerId = functions.find(({ title }) => title === 'Dinner')?.id;
  const guests: RecordOf<'guests'>[] = await owner.listRecords('guests', {
    eventId: eventIds.wedding,
  });
  const guestId = guests.find(({ name }) => name === GUEST_NAME)?.id;
  const [quote] = await owner.listRecords('quotes', { leadId: leadIds.awardsNight });
  const weddingPath = `/events/${eventIds.wedding}`;

  return {
    overview: [
      { device: 'desktop', path: weddingPath, expectedText: 'Sangeet' },
      { device: 'phone', path: '/', expectedText: 'Partner summit' },
    ],
    leads: [
      { device: 'phone', path: '/leads', expectedText: 'Alumni dinner' },
      { device: 'phone', path: `/leads/${leadIds.awardsNight}`, expectedText: 'Design Guild' },
      { device: 'phone', path: await createLinkPath('quote', quote.id), expectedText: /Total/ },
    ],
    event: [
      { device: 'phone', path: weddingPath, expectedText: 'Sangeet' },
      { device: 'phone', path: `${weddingPath}?tab=services`, expectedText: 'Live band' },
      { device: 'phone', path: `${weddingPath}?tab=inventory`, expectedText: 'Floral arch' },
    ],
    guests: [
      { device: 'phone', path: `${weddingPath}?tab=guests`, expectedText: GUEST_NAME },
      { device: 'phone', path: await createLinkPath('rsvp', guestId), expectedText: GUEST_NAME },
      { device: 'phone', path: `/functions/${dinnerId}/tables`, expectedText: /Unseated/ },
    ],
    'event-day': [
      { device: 'phone', path: `${weddingPath}/run-sheet`, expectedText: /Mehndi/i },
      {
        device: 'phone',
        path: await createLinkPath('run-sheet', eventIds.wedding),
        expectedText: /Run sheet/,
      },
      {
        device: 'phone',
        path: `/functions/${dinnerId}/check-in`,
        interact: (app) => app.fillFields({ 'Name, party or pass': 'Kaplan' }),
        expectedText: GUEST_NAME,
      },
    ],
    billing: [
      { device: 'desktop', path: `${weddingPath}?tab=billing`, expectedText: 'Expected profit' },
    ],
    reports: [{ device: 'desktop', path: '/reports', expectedText: /Profit per event/i }],
  };
}
