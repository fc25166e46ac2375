import { formatGuestPass } from '@crm/domain/rules/guest-pass';
import { showImageToCamera } from './support/camera.ts';
import { expect, test } from './support/fixtures.ts';

const GUEST_FILE = [
  'Name,Party,Mehndi,Dinner',
  'Anil Rao,Rao family,x,x',
  'Sunita Rao,Rao family,x,x',
  'Kavya Rao,Rao family,x,x',
  'Owen Ellis,,,x',
].join('\n');

async function createWeddingFromTemplate(app) {
  await app.pressButton('Create event');
  await app.pressButton('Use template');
  await app.chooseOption('Multi-day wedding');
  await app.fillFields({ 'Event name': 'Rao–Ellis wedding', 'First day': '2031-01-15' });
  await app.pressButton('Create event');
  await expect(app.getText('Day 3 · Friday, January 17, 2031')).toBeVisible();
}

async function importGuests(app) {
  await app.openTab('Guests');
  await app.pressButton('Import a list');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const file = { name: 'guests.csv', mimeType: 'text/csv', buffer: Buffer.from(GUEST_FILE) };
  await (await fileChooser).setFiles(file);
  await app.pressButton('Import 4 guests');
  await app.pressButton('Done');
  await expect(app.getButton(/^Owen Ellis.*–/)).toBeVisible();
}

async function answerAsFamily(app, familyPage) {
  await app.openRow('Anil Rao');
  await app.pressButton('Create link');
  await familyPage.goto(await app.getText(/^http/).textContent());
  await app.pressButton('Back');

  const answerByName = { 'Anil Rao': 'Coming', 'Sunita Rao': 'Coming', 'Kavya Rao': 'Not coming' };
  const getSection = (name) => familyPage.getByRole('region', { name });
  for (const [name, answer] of Object.entries(answerByName)) {
    const question = getSection(name).getByRole('group', { name: 'Dinner' });
    await question.getByRole('radio', { name: answer, exact: true }).check();
  }
  await getSection('Sunita Rao').getByLabel('Dietary needs').fill('Nut allergy');
  await familyPage.getByRole('button', { name: 'Send answers' }).click();
  await expect(app.getButton(/^Kavya Rao.*No/)).toBeVisible();
}

async function checkInAtBothDoors(desk, phone, passImage) {
  await desk.fillFields({ 'Name, party or pass': 'ani' });
  await showImageToCamera(phone.page, passImage);
  await phone.pressButton('Scan pass');
  await expect(phone.getButton('Show everyone')).toBeVisible();
  await expect(phone.getText('Nut allergy')).toBeVisible();

  await Promise.all([
    desk.pressButton('Check in Anil Rao'),
    phone.pressButton('Check in Sunita Rao'),
  ]);
  await expect(desk.getText('2 of 3 arrived')).toBeVisible();
  await expect(phone.getText('2 of 3 arrived')).toBeVisible();
}

async function postponeSummit(app) {
  await app.openDestination('Events');
  await app.openRow('Partner summit');
  await app.chooseMenuAction('Postpone');
  await app.fillFields({ 'New first day': '2031-03-15' });
  await expect(app.getText(/Mar 1, 2031 → .*Mar 15, 2031/)).toBeVisible();
  await app.pressButton('Move event');
  await expect(app.getText('Day 1 · Saturday, March 15, 2031')).toBeVisible();
}

test(
  'a wedding goes from a template to two doors, and another event is postponed',
  { tag: '@desktop' },
  async ({ app, secondApp: phone, owner }) => {
    const member = await owner.inviteMember();
    const summit = await owner.createRecord('events', { name: 'Partner summit' });
    await owner.createRecord('event-days', { eventId: summit.id, date: '2031-03-01' });
    await phone.page.setViewportSize({ width: 390, height: 844 });
    await app.openSignedIn(owner, '/events');

    await test.step('plan the wedding from a template', () => createWeddingFromTemplate(app));
    await test.step('import its guests', () => importGuests(app));
    await test.step('answer as a family', () => answerAsFamily(app, phone.page));

    await test.step('check the family in from two doors at once', async () => {
      const passImage = await phone.page.getByLabel('QR pass of Sunita Rao').screenshot();
      await app.pressButton('Check-in');
      await app.chooseOption('Dinner');
      await expect(app.getText('0 of 3 arrived')).toBeVisible();
      await phone.openSignedIn(member, new URL(app.page.url()).pathname);
      await checkInAtBothDoors(app, phone, passImage);
    });

    await test.step("present the used pass to the other door's hardware scanner", async () => {
      const guests = await owner.listRecords('guests');
      const { id } = guests.find(({ name }) => name === 'Sunita Rao');
      await app.page.keyboard.type(`${formatGuestPass(id)}\n`);
      await expect(
        app.getText(/^Sunita Rao was already checked in at .+ by Jon Okafor\.$/),
      ).toBeVisible();
    });

    await test.step('postpone another event', () => postponeSummit(app));
  },
);
