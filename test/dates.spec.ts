import { expect, test } from './support/fixtures.ts';

test('a half-typed date blocks the save until it is complete @desktop', async ({ app, owner }) => {
  await app.openSignedIn(owner, '/leads/new');
  await app.fillFields({ Title: 'Gala' });
  await app.getField('Event date').pressSequentially('0501');
  await app.pressButton('Save');
  await expect(app.getText('Enter a complete, real date.')).toBeVisible();

  await app.fillFields({ 'Event date': '2031-05-01' });
  await app.pressButton('Save');
  await expect(app.getText('Timeline')).toBeVisible();
  expect(await owner.listRecords('leads')).toMatchObject([{ eventDate: '2031-05-01' }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an event day keeps its date when opened and saved @phone', async ({ app, owner }) => {
      const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
      await owner.createRecord('event-days', { eventId, date: '2027-05-01' });
      await app.openSignedIn(owner, `/events/${eventId}`);
      await expect(app.getText(/^Day 1 · Saturday, May 1\b/)).toBeVisible();
      await app.pressButton('Day 1 actions');
      await app.chooseOption('Change date');
      await expect(app.getField('Date')).toHaveValue('2027-05-01');
      await app.pressButton('Save');
      await expect(app.dialog).toBeHidden();
      expect(await owner.listRecords('event-days')).toMatchObject([{ date: '2027-05-01' }]);
    });
  });
}
