import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sumBy } from '../src/collections.ts';
import { applyDiscount } from '../src/rules/discount.ts';
import { buildInvoiceSchedule } from '../src/rules/invoice-schedule.ts';
import { computeTotals } from '../src/rules/totals.ts';
import { createAmountLine, listUninvoicedLines } from '../src/rules/uninvoiced-lines.ts';

fc.configureGlobal({ seed: 7, numRuns: 500 });

const createDecimalArbitrary = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

function createLinesArbitrary(taxRate) {
  const line = fc.record({
    description: fc.constantFrom('Dinner', 'Flowers'),
    qty: createDecimalArbitrary(0.001, 500),
    price: fc.integer({ min: 0, max: 5_000_000 }),
    taxRate,
  });
  const discount = fc.record({
    kind: fc.constant('percent'),
    value: createDecimalArbitrary(0, 30),
  });
  return fc
    .tuple(fc.array(line, { minLength: 1, maxLength: 8 }), fc.option(discount))
    .map(([lines, linesDiscount]) => applyDiscount(lines, linesDiscount));
}

const commonRates = fc.constantFrom(0, 5, 8.875, 19, 20, 50);
const usualLines = createLinesArbitrary(fc.oneof(commonRates, createDecimalArbitrary(0.5, 99.5)));
const anyLines = createLinesArbitrary(fc.oneof(commonRates, createDecimalArbitrary(0, 100)));
const percentsArbitrary = fc.array(createDecimalArbitrary(0.001, 19.999), { maxLength: 5 });

const sumInvoices = (invoices, name = 'total') =>
  sumBy(invoices, (lines) => computeTotals(lines)[name]);
const listPrices = (lines) => lines.map(({ description, price }) => [description, price]);

test('with any earlier invoices and tax rates, all invoices add up to the services', async () => {
  const earlierInvoices = fc.array(anyLines, { maxLength: 2 });
  await fc.assert(
    fc.property(
      anyLines,
      earlierInvoices,
      percentsArbitrary,
      (serviceLines, invoicedLines, percents) => {
        const parts = buildInvoiceSchedule({ serviceLines, invoicedLines }, percents);
        assert.equal(sumInvoices([...invoicedLines, ...parts]), computeTotals(serviceLines).total);
      },
    ),
  );
});

test("a schedule keeps each rate's subtotal and tax", async () => {
  await fc.assert(
    fc.property(usualLines, percentsArbitrary, (serviceLines, percents) => {
      const parts = buildInvoiceSchedule({ serviceLines, invoicedLines: [] }, percents);
      for (const { taxRate, subtotal, tax } of computeTotals(serviceLines).taxGroups) {
        const rateParts = parts.map((lines) => lines.filter((line) => line.taxRate === taxRate));
        assert.equal(sumInvoices(rateParts, 'subtotal'), subtotal);
        assert.equal(sumInvoices(rateParts, 'tax'), tax);
      }
    }),
  );
});

test('nothing is left to invoice after a schedule', async () => {
  await fc.assert(
    fc.property(anyLines, percentsArbitrary, (serviceLines, percents) => {
      const invoicedLines = buildInvoiceSchedule({ serviceLines, invoicedLines: [] }, percents);
      assert.deepEqual(listUninvoicedLines({ serviceLines, invoicedLines }), []);
    }),
  );
});

test('voiding any part of a schedule leaves exactly its total to invoice', async () => {
  await fc.assert(
    fc.property(anyLines, percentsArbitrary, fc.nat(), (serviceLines, percents, index) => {
      const invoicedLines = buildInvoiceSchedule({ serviceLines, invoicedLines: [] }, percents);
      const voided = invoicedLines.splice(index % invoicedLines.length, 1);
      const lines = listUninvoicedLines({ serviceLines, invoicedLines });
      assert.equal(computeTotals(lines).total, sumInvoices(voided));
    }),
  );
});

test('a deposit moves by a cent when both parts would round their tax up', () => {
  const serviceLines = [createAmountLine('Planning', 100_000, 8.875)];
  const parts = buildInvoiceSchedule({ serviceLines, invoicedLines: [] }, [30]);
  assert.deepEqual(parts.map(listPrices), [
    [['Deposit (30%)', 29_999]],
    [
      ['Planning', 100_000],
      ['Invoiced separately', -29_999],
    ],
  ]);
});

test('a rounding line corrects the tax of a deposit that was typed by hand', () => {
  const lines = listUninvoicedLines({
    serviceLines: [createAmountLine('Planning', 100_000, 8.875)],
    invoicedLines: [[createAmountLine('Retainer', 30_000, 8.875)]],
  });
  assert.deepEqual(listPrices(lines).at(-1), ['Tax rounding', -1]);
});

test('of two identical services, one invoiced line covers only one', () => {
  const line = createAmountLine('Band', 250_000, 20);
  assert.deepEqual(listUninvoicedLines({ serviceLines: [line, line], invoicedLines: [[line]] }), [
    line,
  ]);
});
