import fc from 'fast-check';
import { HOUR_MS, SECOND_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { sumValues } from '../../src/rules/collections';
import { roundUpDuration } from '../../src/rules/invoices/lines';
import { calculateEarnings } from '../../src/rules/money';
import { CURRENCY } from '../../src/rules/settings';
import { deleteEntries } from '../../src/services/entries';
import { voidInvoice } from '../../src/services/invoices/lifecycle';
import { loadUnbilledTotal } from '../../src/services/invoices/queries';
import { saveSetting } from '../../src/services/settings';
import { LINE_GROUPINGS, ROUNDING_MINUTES } from '../../src/types/invoices';
import { addInvoice, openBillingServices } from '../harness/invoices';
import { addActivity, listEntries } from '../harness/services';
import { parseTime } from '../harness/time';

const RUN_OPTIONS = { seed: 8, numRuns: 40 };

const currencyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD');
const samplesArbitrary = fc.array(
  fc.record({
    activityIndex: fc.nat(1),
    durationMs: fc.integer({ min: 1, max: 20_000 }).map(seconds => seconds * SECOND_MS),
    pausedMs: fc.nat(600).map(seconds => seconds * SECOND_MS),
    rateCents: fc.oneof(fc.constant(3225), fc.nat(10_000_000)),
  }),
  { minLength: 1, maxLength: 20 },
);

let services;
let activityIds;

beforeEach(async () => {
  const billing = await openBillingServices();
  services = billing.services;
  activityIds = [billing.activityId, await addActivity(services, 'Audit', { hourlyRate: '1' })];
});

async function replaceEntries(samples) {
  await deleteEntries(
    services,
    (await listEntries(services)).map(entry => entry.id),
  );
  const entries = samples.map(({ activityIndex, durationMs, pausedMs, rateCents }, index) => {
    const start = parseTime('2026-12-01 00:00') + index * 3 * HOUR_MS;
    return {
      id: `entry-${index}`,
      activityId: activityIds[activityIndex],
      start,
      end: start + pausedMs + durationMs,
      pauses: pausedMs === 0 ? [] : [{ start, end: start + pausedMs }],
      pausedMs,
      rateCentsSnapshot: rateCents,
      source: 'timer',
      startUtcOffset: 0,
      updatedAt: start,
    };
  });
  await services.database.write(session => upsertRecords(session, 'entry', entries));
}

function sumEarnings(samples, { currency, roundingMinutes = 0 }) {
  return sumValues(
    samples.map(({ durationMs, rateCents }) =>
      calculateEarnings(roundUpDuration(durationMs, roundingMinutes), rateCents, currency),
    ),
  );
}

test('entries, lines and total always agree', () => {
  const optionsArbitrary = fc.record({
    currency: currencyArbitrary,
    roundingMinutes: fc.constantFrom(...ROUNDING_MINUTES),
    lineGrouping: fc.constantFrom(...LINE_GROUPINGS),
    taxPercentage: fc.constantFrom('', '0', '20', '8.875'),
  });
  return fc.assert(
    fc.asyncProperty(samplesArbitrary, optionsArbitrary, async (samples, options) => {
      await replaceEntries(samples);
      const invoice = await addInvoice(services, options);
      await voidInvoice(services, invoice.id);

      const expected = sumEarnings(samples, options);
      expect(sumValues(invoice.lines.map(line => line.amountCents))).toBe(expected);
      expect(invoice.subtotalCents).toBe(expected);
      expect(invoice.totalCents).toBe(expected + invoice.taxCents);
    }),
    RUN_OPTIONS,
  );
});

test('the unbilled total is the sum of the entries’ earnings', () =>
  fc.assert(
    fc.asyncProperty(samplesArbitrary, currencyArbitrary, async (samples, currency) => {
      await replaceEntries(samples);
      await saveSetting(services, CURRENCY, currency);
      expect((await loadUnbilledTotal(services)).amountCents).toBe(
        sumEarnings(samples, { currency }),
      );
    }),
    RUN_OPTIONS,
  ));
