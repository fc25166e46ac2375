import { screen } from '@testing-library/react-native';
import { fillFields, findButton, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner({ timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone });
});

async function saveLead() {
  await pressButton('Save');
  await screen.findByText('Timeline');
}

async function fillServiceLine(currency, { qty, price }) {
  const event = await owner.createRecord('events', { name: 'Gala', currency });
  await renderApp(owner, `/event-services/new?eventId=${event.id}`);
  await fillFields({ 'Service name': 'Dinner', Quantity: qty, 'Price per unit': price });
}

test.each([
  ['150000', 'JPY', 150_000],
  ['84,50', 'EUR', 8450],
  ['1.234,56', 'EUR', 123_456],
])('%s in %s is stored as %i, also when reopened and saved', async (text, currency, value) => {
  await owner.call('PATCH', '/v1/workspace', { currency });
  await renderApp(owner, '/leads/new');
  await fillFields({ Title: 'Gala', Value: text });
  await saveLead();
  await pressButton('Edit');
  await fillFields({ Title: 'Winter gala' });
  await saveLead();

  expect(await owner.listRecords('leads')).toMatchObject([{ title: 'Winter gala', value }]);
});

test('a line in KWD keeps three decimals', async () => {
  await fillServiceLine('KWD', { qty: '3', price: '12.345' });
  await pressButton('Save');
  await findButton(/^Dinner/);

  expect(await owner.listRecords('event-services')).toMatchObject([{ total: 37_035 }]);
});

test('the form rounds a line half up', async () => {
  await fillServiceLine('USD', { qty: '1,5', price: '33.33' });

  expect(await screen.findByText(/Total \$50\.00/)).toBeOnTheScreen();
});

test('Reports adds the rounded lines', async () => {
  const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
  for (const name of ['Lunch', 'Tea', 'Dinner'])
    await owner.createRecord('event-services', { eventId, name, qty: 1.5, price: 3333 });
  await renderApp(owner, '/reports');

  expect(await findButton(/^Gala.*\$150\.00\s*\$0\.00\s*\$150\.00$/)).toBeOnTheScreen();
});

test('a pipeline column has one total per currency', async () => {
  await owner.createRecord('leads', { title: 'Gala', value: 100_000, currency: 'USD' });
  await owner.createRecord('leads', { title: 'Summit', value: 100_000, currency: 'JPY' });
  await renderApp(owner, '/leads');

  expect(await screen.findByText('¥100,000 · $1,000')).toBeOnTheScreen();
});
