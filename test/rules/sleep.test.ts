import fc from 'fast-check';
import { MINUTE_MS } from '../../src/constants/time';
import { getSegments } from '../../src/rules/entryTiming';
import { buildNights } from '../../src/rules/health/sleep';
import { mergeIntervals } from '../../src/rules/intervals';
import { buildSleepSample, parseNightInterval } from '../harness/health';

// prettier-ignore
test.each([
  {
    name: 'two sources that both say 23:00–07:00 give 8:00',
    samples: [['asleep', '23:00', '07:00'], ['asleep', '23:00', '07:00']],
    expectedNights: [[['23:00', '07:00']]],
  },
  {
    name: 'adjacent stages join, and waking time is a pause',
    samples: [['asleep', '03:20', '07:00'], ['awake', '03:00', '03:20'], ['asleep', '01:00', '03:00'], ['asleep', '23:00', '01:00']],
    expectedNights: [[['23:00', '03:00'], ['03:20', '07:00']]],
  },
  {
    name: 'time counts if any source says asleep',
    samples: [['asleep', '23:00', '07:00'], ['awake', '03:00', '03:20']],
    expectedNights: [[['23:00', '07:00']]],
  },
  {
    name: 'time in bed is ignored in a night with sleep',
    samples: [['inBed', '22:00', '08:00'], ['asleep', '23:00', '07:00']],
    expectedNights: [[['23:00', '07:00']]],
  },
  {
    name: 'time in bed, less waking time, counts in a night with no sleep',
    samples: [['inBed', '22:00', '08:00'], ['awake', '03:00', '04:00']],
    expectedNights: [[['22:00', '03:00'], ['04:00', '08:00']]],
  },
  {
    name: 'five hours awake in bed do not split a night',
    samples: [['inBed', '22:00', '08:00'], ['asleep', '23:00', '01:00'], ['asleep', '06:00', '08:00']],
    expectedNights: [[['23:00', '01:00'], ['06:00', '08:00']]],
  },
  {
    name: 'an afternoon nap is separate from the night',
    samples: [['asleep', '23:00', '07:00'], ['asleep', '13:00', '13:30']],
    expectedNights: [[['23:00', '07:00']], [['13:00', '13:30']]],
  },
  {
    name: 'bounds are whole seconds',
    samples: [['asleep', '23:00:00.700', '07:00:00.200']],
    expectedNights: [[['23:00', '07:00']]],
  },
  {
    name: 'waking time alone is no night',
    samples: [['awake', '23:00', '07:00']],
    expectedNights: [],
  },
])('$name', ({ samples, expectedNights }) => {
  const nights = buildNights(samples.map(sample => buildSleepSample(...sample)));

  expect(nights.map(({ timing }) => getSegments(timing, timing.end))).toEqual(
    expectedNights.map(segments => segments.map(segment => parseNightInterval(...segment))),
  );
});

test('the nights together track exactly the union of the asleep samples', () => {
  const sampleArbitrary = fc
    .tuple(fc.constantFrom('asleep', 'awake'), fc.nat(10_000), fc.nat(600))
    .map(([state, startMinute, minutes]) => ({
      state,
      start: startMinute * MINUTE_MS,
      end: (startMinute + minutes) * MINUTE_MS,
    }));

  fc.assert(
    fc.property(fc.array(sampleArbitrary, { maxLength: 40, size: 'max' }), samples => {
      expect(buildNights(samples).flatMap(({ timing }) => getSegments(timing, timing.end))).toEqual(
        mergeIntervals(samples.filter(sample => sample.state === 'asleep')),
      );
    }),
    { seed: 1 },
  );
});
