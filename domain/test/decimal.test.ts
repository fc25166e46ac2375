import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { formatDecimal, parseDecimal } from '../src/rules/decimal.ts';

const UNAMBIGUOUS_CASES = [
  ['84,50', 2, 8450],
  ['84.50', 2, 8450],
  ['84,5', 2, 8450],
  ['1.234,56', 2, 123_456],
  ['1,234.56', 2, 123_456],
  ['1 234,56', 2, 123_456],
  ['5,000', 2, 500_000],
  ['5.000', 2, 500_000],
  ['12,34,567', 2, 123_456_700],
  ['150000', 0, 150_000],
  ['117.0', 0, 117],
  ['0,125', 3, 125],
  ['٨٤٫٥', 2, 8450],
  ['-3.5', 2, -350],
];
for (const [text, decimalCount, scaledValue] of UNAMBIGUOUS_CASES) {
  test(`"${text}" with ${decimalCount} decimals is ${scaledValue} in any locale`, () => {
    for (const separator of ['.', ',']) {
      assert.deepEqual(parseDecimal(text, decimalCount, separator), {
        scaledValue,
        isAmbiguous: false,
      });
    }
  });
}

for (const text of ['', '.', 'abc', '1.2.3', '1,2345', '0.125', '1e5', '12 34']) {
  test(`"${text}" is not an amount with 2 decimals`, () => {
    assert.equal(parseDecimal(text, 2, '.'), null);
  });
}

test('ambiguous text follows the preferred separator', () => {
  assert.deepEqual(parseDecimal('1,234', 3, '.'), { scaledValue: 1_234_000, isAmbiguous: true });
  assert.deepEqual(parseDecimal('1,234', 3, ','), { scaledValue: 1234, isAmbiguous: true });
});

test('parsing a formatted value returns the value', async () => {
  const property = fc.asyncProperty(
    fc.maxSafeInteger(),
    fc.constantFrom(0, 2, 3),
    fc.constantFrom('.', ','),
    async (value, decimalCount, separator) => {
      const text = formatDecimal(value, decimalCount, separator);
      assert.equal(parseDecimal(text, decimalCount, separator).scaledValue, value);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
