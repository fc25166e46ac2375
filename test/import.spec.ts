import { createWorkbook } from '../server/test/support/import-files.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'one sheet of a workbook becomes the guest list',
  { tag: '@desktop' },
  async ({ app, owner }) => {
    const event = await owner.createRecord('events', { name: 'Wedding' });
    const buffer = await createWorkbook({
      Budget: [['Flowers', 900]],
      Family: [
        ['Guest name', 'Mobile'],
        ['Zoë Krüger', 2015550123],
      ],
    });
    await app.openSignedIn(owner, `/events/${event.id}?tab=guests`);
    await app.pressButton('Import a list');

    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressButton('Choose a file');
    await (await fileChooser).setFiles({ name: 'wedding.xlsx', mimeType: '', buffer });
    await app.getByRole('radio', 'Family').click();
    await app.pressButton('Import 1 guest');
    await app.pressButton('Done');

    await expect(app.getButton('RSVP of Zoë Krüger: Pending')).toBeVisible();
  },
);
