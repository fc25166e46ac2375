export const FIRST_VISIT_BUDGET_BYTES = 1_000_000;

/** Returns the compressed size of every response up to the sign-in form, fonts included. */
export async function countFirstVisitBytes(page, url) {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await page.goto(url);
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.waitForLoadState('networkidle');
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
}
