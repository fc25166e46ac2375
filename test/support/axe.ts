import axe from 'axe-core';

/** Returns one line for each element that breaks an axe rule. axe is injected once per document. */
export async function listAxeViolations(page) {
  if (await page.evaluate(() => window.axe === undefined)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
