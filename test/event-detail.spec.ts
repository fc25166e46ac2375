import { expect, test } from './support/fixtures.ts';

test('guests are typed one after another on a small phone @phone', async ({ app, owner }) => {
  const event = await owner.createRecord('events', { name: 'Gala' });
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.openSignedIn(owner, `/events/${event.id}?tab=guests`);
  await app.getField('Add a guest by name').click();
  await app.page.keyboard.type('Anil Rao\nSunita Rao\nZoe Ellis\n');

  await expect(app.getText('3 guests · 0 coming · 3 pending · 0 declined')).toBeVisible();
  await expect(app.getButton('Zoe Ellis')).toBeInViewport();
});

test('dragging a checklist item reorders the list @desktop', async ({ app, owner }) => {
  const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
  for (const text of ['Venue', 'Band'])
    await owner.createRecord('checklist-items', { eventId, text });
  await app.openSignedIn(owner, `/events/${eventId}?tab=checklist`);
  await app.getText('Band').dragTo(app.getText('Venue'));

  await expect
    .poll(() => owner.listRecords('checklist-items'))
    .toContainEqual(expect.objectContaining({ text: 'Band', order: 0 }));
});
