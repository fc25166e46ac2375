import { countFirstVisitBytes, FIRST_VISIT_BUDGET_BYTES } from './support/first-visit.ts';
import { expect, test } from './support/fixtures.ts';

test('a first visit transfers at most 1 MB before sign-in @desktop', async ({ page, server }) => {
  const byteCount = await countFirstVisitBytes(page, server.url);
  expect(byteCount).toBeLessThanOrEqual(FIRST_VISIT_BUDGET_BYTES);
});
