import { readFile } from 'node:fs/promises';
import { createEnquiryLink } from '../server/test/support/enquiries.ts';
import { readWorkbook } from '../server/test/support/exports.ts';
import { expect, test } from './support/fixtures.ts';

test(
  'an enquiry sent without scripts becomes a lead that exports',
  { tag: '@phone' },
  async ({ app, owner, browser }) => {
    const { url } = await createEnquiryLink(owner);
    const visitorPage = await browser.newPage({ javaScriptEnabled: false });
    await visitorPage.goto(url);
    await visitorPage.getByLabel('Your name').fill('Lena Fischer');
    await visitorPage.getByLabel('Budget').fill('32,500');
    await visitorPage.getByRole('button', { name: 'Send enquiry' }).click();
    await expect(visitorPage.getByRole('alert')).toContainText('has not been sent yet');
    await visitorPage.getByLabel('E-mail').fill('lena@example.com');
    await visitorPage.getByRole('button', { name: 'Send enquiry' }).click();
    await expect(visitorPage.getByRole('heading')).toHaveText('Thank you');
    await visitorPage.close();

    await app.openSignedIn(owner, '/leads');
    await expect(app.getText('Enquiry from Lena Fischer')).toBeVisible();
    await app.pressButton('More actions');
    await app.pressButton('Export');
    const download = app.page.waitForEvent('download');
    await app.page.getByRole('button', { name: /^Excel workbook/ }).click();
    const workbook = await readWorkbook(await readFile(await (await download).path()));
    expect(workbook.Leads).toMatchObject([{ 'Last name': 'Fischer', Value: 32_500 }]);
  },
);
