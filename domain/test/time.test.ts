import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, getCalendarPeriod, isCalendarDate } from '../src/rules/calendar-date.ts';
import { getZonedDate, getZonedTime, toInstant } from '../src/rules/time-zone.ts';

test('29 February exists only in a leap year', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29'].map(isCalendarDate), [true, false]);
});

test('a quarter runs from its first to its last day', () => {
  assert.deepEqual(getCalendarPeriod('2027-11-15', 3), { from: '2027-10-01', to: '2027-12-31' });
});

test('a local time follows daylight saving', () => {
  assert.equal(toInstant('2027-01-16', '18:00', 'Europe/London'), '2027-01-16T18:00:00.000Z');
  assert.equal(toInstant('2027-07-10', '18:00', 'Europe/London'), '2027-07-10T17:00:00.000Z');
});

test('a skipped local time moves forward', () => {
  assert.equal(toInstant('2027-03-14', '02:30', 'America/New_York'), '2027-03-14T07:30:00.000Z');
});

test('a repeated local time resolves to its first occurrence', () => {
  assert.equal(toInstant('2027-11-07', '01:30', 'America/New_York'), '2027-11-07T05:30:00.000Z');
});

test('a local date and time survive conversion to an instant and back', async () => {
  const zones = fc.constantFrom(
    'America/Los_Angeles',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
  );
  const property = fc.asyncProperty(
    fc.nat(730),
    fc.constantFrom('00:00', '03:15', '23:59'),
    zones,
    async (dayOffset, time, zone) => {
      const date = addDays('2027-01-01', dayOffset);
      const instant = toInstant(date, time, zone);
      assert.deepEqual([getZonedDate(instant, zone), getZonedTime(instant, zone)], [date, time]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
