import { screen, waitFor } from '@testing-library/react-native';
import {
  createDraftQuote,
  createIssuedInvoice,
  createIssuedQuote,
  getDocumentUrl,
} from '../../../server/test/support/documents.ts';
import { PHOTO_FILE } from '../../../server/test/support/sample-files.ts';
import { fillFields, findButton, pressButton, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;

beforeEach(async () => {
  owner = await createOwner();
});

test('a quote of a catalog line, a discount and a free line is saved with the total shown', async () => {
  await owner.createRecord('services', { name: 'Dinner', unitPrice: 8450 });
  const lead = await owner.createRecord('leads', { title: 'Garden wedding' });
  await renderApp(owner, `/leads/${lead.id}`);
  await pressButton('Add: Quotes');
  await pressButton('Add from catalog');
  await pressButton('Dinner');
  await fillFields({ Quantity: '100', 'Tax rate (%)': '20' });
  await pressButton('Done');
  await pressButton('Discount: Lines');
  await fillFields({ 'Percent off': '10' });
  await pressButton('Done');
  await screen.findByText('-$845.00');
  await pressButton('Add line');
  await fillFields({ Description: 'Permit', 'Price per unit': '150' });
  await pressButton('Done');
  await screen.findByText('$9,288.00');
  await pressButton('Save draft');

  await findButton('Issue quote');
  expect(await owner.listRecords('quotes')).toMatchObject([{ leadId: lead.id, total: 928_800 }]);
});

test('an issued quote is shared in one tap', async () => {
  const quote = await createDraftQuote(owner);
  const { ports } = await renderApp(owner, `/quotes/${quote.id}`);
  await pressButton('Issue quote');
  await pressButton('Issue');
  await pressButton('Share');

  const url = await getDocumentUrl(owner, 'quote', quote);
  expect(ports.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining(url));
});

test('a quote that the client accepted by phone can be converted', async () => {
  await renderApp(owner, `/quotes/${(await createIssuedQuote(owner)).id}`);
  await pressButton('Mark as accepted');
  await pressButton('Accept');
  expect(await findButton('Convert to event')).toBeOnTheScreen();
});

test('a new version is edited as a draft, and leaves the issued one unchanged', async () => {
  const quote = await createIssuedQuote(owner);
  await renderApp(owner, `/quotes/${quote.id}`);
  await pressButton('New version');
  await pressButton('More actions: Dinner');
  await pressButton('Remove line');
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'More actions: Dinner' })).toBeNull(),
  );
  await pressButton('Save draft');

  await findButton('Issue quote');
  expect(await owner.listRecords('quotes')).toMatchObject([quote, { version: 2, total: 120_000 }]);
});

test('an invoice offers Delete only once it is void', async () => {
  const invoice = await createIssuedInvoice(owner);
  await renderApp(owner, `/invoices/${invoice.id}`);
  await pressButton('More actions');
  await findButton('Void invoice');
  expect(screen.queryByText('Delete invoice')).toBeNull();

  await pressButton('Void invoice');
  await pressButton('Void');
  await screen.findByText('Voided');
  await pressButton('More actions');
  expect(await findButton('Delete invoice')).toBeEnabled();
});

test("an invoice's PDF is shared under its number", async () => {
  const invoice = await createIssuedInvoice(owner);
  const { ports } = await renderApp(owner, `/invoices/${invoice.id}`);
  await pressButton('Download PDF');
  await waitFor(() => expect(ports.files.sharedFiles).toHaveLength(1));
  expect(ports.files.sharedFiles[0].fileName).toMatch(/INV-0001.*\.pdf$/);
});

test('an event with an issued invoice says why it cannot be deleted', async () => {
  const { eventId } = await createIssuedInvoice(owner);
  await renderApp(owner, `/events/${eventId}?tab=billing`);
  await screen.findByText(/INV-0001/);
  await pressButton('More actions');
  expect(await findButton(/^Delete event.*Void it first/)).toBeDisabled();
});

test('the Owner adds a logo in Settings', async () => {
  const { ports } = await renderApp(owner, '/settings/business');
  ports.files.nextPickedFiles = [PHOTO_FILE];
  await pressButton(/^Add logo/);
  await pressButton('Choose documents');

  await findButton('Remove logo');
  expect((await owner.call('GET', '/v1/workspace')).logoId).not.toBeNull();
});
