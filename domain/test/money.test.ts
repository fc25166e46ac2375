import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCurrencyDigits } from '../src/rules/currency.ts';
import { computeLineTotal } from '../src/rules/money.ts';

test('currencies use their ISO 4217 minor unit', () => {
  assert.deepEqual(['JPY', 'USD', 'KWD'].map(getCurrencyDigits), [0, 2, 3]);
});

test('a line total rounds half up', () => {
  assert.equal(computeLineTotal({ qty: 1.5, price: 3333 }), 5000);
});

test('a line total has no floating-point error', () => {
  assert.equal(computeLineTotal({ qty: 1.005, price: 100 }), 101);
});

test('a negative line cancels its positive counterpart', () => {
  assert.equal(computeLineTotal({ qty: 1.5, price: -3333 }), -5000);
});
