import { buildTiming } from '../../src/rules/entryTiming';
import { computeTimelineLayout, MIN_GAP_HEIGHT } from '../../src/rules/timelineLayout';
import { parseInterval, parseTime } from '../harness/time';

function parseRange(range) {
  return parseInterval(...range.split('-'));
}

/** Each entry is a list of its tracked ranges. */
function computeLayoutAtNoon(entries) {
  const timings = entries.map(ranges => buildTiming(ranges.map(parseRange)));
  return computeTimelineLayout(
    timings,
    parseInterval('00:00', '2027-01-08 00:00'),
    parseTime('12:00'),
  );
}

test.each([
  ['gaps run from midnight to now', [['09:00-10:00']], ['00:00-09:00', '10:00-12:00']],
  ['five minutes are a gap', [['00:00-09:00'], ['09:05-12:00']], ['09:00-09:05']],
  ['less than five minutes is not a gap', [['00:00-09:00'], ['09:04:59-12:00']], []],
  ['a pause drawn inside its block is not a gap', [['00:00-09:00', '10:00-12:00']], []],
  [
    'the blank rest of a pause that holds another entry is a gap',
    [['00:00-09:00', '10:00-12:00'], ['09:00-09:30']],
    ['09:30-10:00'],
  ],
])('%s', (_name, entries, expectedRanges) => {
  expect(computeLayoutAtNoon(entries).gaps).toEqual(expectedRanges.map(parseRange));
});

test('a short gap is stretched to the minimum height', () => {
  const { getOffset } = computeLayoutAtNoon([['00:00-09:00'], ['09:05-12:00']]);

  expect(getOffset(parseTime('09:05')) - getOffset(parseTime('09:00'))).toBe(MIN_GAP_HEIGHT);
});
