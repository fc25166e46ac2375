import { listAxeViolations } from './support/axe.ts';
import { expect, test } from './support/fixtures.ts';

test('a delay reaches the shared run sheet, which is accessible @phone', async ({
  owner,
  app,
  secondApp,
}) => {
  const event = await owner.call('POST', '/v1/events/from-template', {
    name: 'Gala',
    templateId: 'party',
    firstDay: '2091-05-01',
  });
  await app.openSignedIn(owner, `/events/${event.id}`);
  await app.pressButton('Run sheet');
  await app.pressButton('Actions for Toast and cake');
  await app.chooseOption('Running late from here');
  await app.fillFields({ Minutes: '20' });
  await app.pressButton('Shift 4 cues');
  await app.pressButton('Share');
  await app.pressButton('Create link');

  const { page } = secondApp;
  await page.goto(await app.getText(/\/s\/run-sheet\//).innerText());
  await expect(page.getByRole('listitem').filter({ hasText: 'Toast and cake' })).toContainText(
    '21:35',
  );
  expect(await listAxeViolations(page)).toEqual([]);
});
