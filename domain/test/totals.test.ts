import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sumBy } from '../src/collections.ts';
import { applyDiscount, findDiscount } from '../src/rules/discount.ts';
import { getInvoiceState } from '../src/rules/document-states.ts';
import { computeLineTotal } from '../src/rules/money.ts';
import { allocateAmount, computeTotals } from '../src/rules/totals.ts';

const linesArbitrary = fc.array(
  fc.record({
    qty: fc.integer({ min: 1, max: 500_000 }).map((thousandths) => thousandths / 1000),
    price: fc.integer({ min: 0, max: 5_000_000 }),
    taxRate: fc.constantFrom(0, 5, 8.875, 20),
  }),
  { minLength: 1, maxLength: 12 },
);

fc.configureGlobal({ seed: 7 });

test('a total adds the rounded lines', () => {
  const line = { qty: 1.5, price: 3333, taxRate: 0 };
  assert.equal(computeTotals([line, line, line]).total, 15_000);
});

test('tax is rounded once per rate, not per line', () => {
  const line = { qty: 1, price: 5, taxRate: 10 };
  assert.equal(computeTotals([line, line, line]).tax, 2);
});

test('the order of the lines does not change the totals', async () => {
  await fc.assert(
    fc.property(linesArbitrary, (lines) => {
      assert.deepEqual(computeTotals([...lines].reverse()), computeTotals(lines));
    }),
  );
});

test("each rate's tax is within half a minor unit of the exact value", async () => {
  await fc.assert(
    fc.property(linesArbitrary, (lines) => {
      for (const { taxRate, tax } of computeTotals(lines).taxGroups) {
        const rateLines = lines.filter((line) => line.taxRate === taxRate);
        assert.ok(Math.abs(tax - (sumBy(rateLines, computeLineTotal) * taxRate) / 100) <= 0.5001);
      }
    }),
  );
});

test('allocated parts add up to the amount', async () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1 }), { minLength: 1 });
  await fc.assert(
    fc.property(fc.integer(), weightsArbitrary, (amount, weights) => {
      assert.equal(sumBy(allocateAmount(amount, weights), Number), amount);
    }),
  );
});

test('a fixed discount lowers the subtotal by exactly its amount, down to zero', async () => {
  await fc.assert(
    fc.property(linesArbitrary, fc.nat(), (lines, value) => {
      const { subtotal } = computeTotals(applyDiscount(lines, { kind: 'amount', value }));
      assert.equal(subtotal, Math.max(0, computeTotals(lines).subtotal - value));
    }),
  );
});

test('a discount of 100% leaves neither price nor tax', async () => {
  await fc.assert(
    fc.property(linesArbitrary, (lines) => {
      assert.equal(computeTotals(applyDiscount(lines, { kind: 'percent', value: 100 })).total, 0);
    }),
  );
});

test('a discount is one negative line per tax rate', () => {
  const lines = [
    { qty: 1, price: 1000, taxRate: 20 },
    { qty: 1, price: 2000, taxRate: 20 },
    { qty: 1, price: 500, taxRate: 5 },
  ];
  const discountLines = applyDiscount(lines, { kind: 'percent', value: 10 }).slice(3);
  assert.deepEqual(
    discountLines.map(({ price, taxRate }) => ({ price, taxRate })),
    [
      { price: -50, taxRate: 5 },
      { price: -300, taxRate: 20 },
    ],
  );
});

test('applying the discount that the lines already hold changes nothing', async () => {
  await fc.assert(
    fc.property(linesArbitrary, (lines) => {
      const discounted = applyDiscount(lines, { kind: 'percent', value: 12.5 });
      assert.deepEqual(applyDiscount(discounted, findDiscount(discounted)), discounted);
    }),
  );
});

for (const [paidAmount, today, expectedState] of [
  [0, '2031-05-01', 'due'],
  [40, '2031-05-01', 'part_paid'],
  [40, '2031-05-02', 'overdue'],
  [100, '2031-05-02', 'paid'],
  [120, '2031-05-02', 'paid'],
]) {
  test(`with ${paidAmount} of 100 paid on ${today}, an invoice due on 1 May is ${expectedState}`, () => {
    const invoice = { status: 'issued', total: 100, dueOn: '2031-05-01' };
    assert.equal(getInvoiceState(invoice, paidAmount, today), expectedState);
  });
}
