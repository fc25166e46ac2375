import { createGuestList } from '../server/test/support/guest-list.ts';
import { expect, test } from './support/fixtures.ts';

test("a family's answers appear in the open guest list @desktop", async ({
  app,
  owner,
  browser,
}) => {
  const { eventId, anil } = await createGuestList(owner);
  const { url } = await owner.call('POST', '/v1/links', { kind: 'rsvp', targetId: anil.id });
  await app.openSignedIn(owner, `/events/${eventId}?tab=guests`);

  const guestPage = await browser.newPage({ javaScriptEnabled: false });
  await guestPage.goto(url);
  await guestPage
    .getByRole('region', { name: 'Sunita Rao' })
    .getByRole('group', { name: 'Dinner' })
    .getByRole('radio', { name: 'Coming', exact: true })
    .check();
  await guestPage.getByRole('button', { name: 'Send answers' }).click();

  await expect(guestPage.getByRole('img', { name: 'QR pass of Sunita Rao' })).toBeVisible();
  await expect(app.getButton(/^Sunita Rao.*Pending\s*Yes/)).toBeVisible();
  await guestPage.close();
});

test("an answer is changed in the selected function's column @desktop", async ({ app, owner }) => {
  const list = await createGuestList(owner);
  await app.openSignedIn(owner, `/events/${list.eventId}?tab=guests`);
  await app.getByRole('checkbox', /^Dinner/).click();
  await app.pickOption('Owen Ellis at Dinner', 'Yes');

  await expect(
    app.getText('3 invited to Dinner · 1 coming · 2 pending · 0 declined'),
  ).toBeVisible();
});
