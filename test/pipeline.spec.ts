import { expect, test } from './support/fixtures.ts';

const getColumn = (app, stage) => app.page.getByRole('region', { name: `${stage} leads` });

test.beforeEach(async ({ app, owner }) => {
  await owner.createRecord('leads', { title: 'Alumni dinner', value: 940_000 });
  await app.openSignedIn(owner, '/leads');
});

test('dragging a card moves the lead and its value @desktop', async ({ app }) => {
  await app.getText('Alumni dinner').dragTo(getColumn(app, 'Qualified'));
  await expect(getColumn(app, 'Qualified')).toContainText('Qualified1$9,400Alumni dinner');
});

test('a long press offers the stages @phone', async ({ app }) => {
  await app.getText('Alumni dinner').click({ delay: 1000 });
  await app.chooseOption('Contacted');
  await expect(getColumn(app, 'Contacted')).toContainText('Alumni dinner');
});
