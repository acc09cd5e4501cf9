import { buildTiming } from '../../src/rules/entryTiming';
import {
  computeTimelineLayout,
  getBlockPauses,
  HOUR_HEIGHT,
  MIN_BLOCK_HEIGHT,
} from '../../src/rules/timelineLayout';
import { parseInterval, parseTime } from '../harness/time';

function createEntry(...segments) {
  return buildTiming(segments.map(segment => parseInterval(...segment.split('-'))));
}

function computeLayout(...entries) {
  return computeTimelineLayout(
    entries,
    parseInterval('00:00', '2027-01-08 00:00'),
    parseTime('20:00'),
  );
}

function listHeights({ blocks, getOffset }) {
  return blocks.map(block => Math.round(getOffset(block.end) - getOffset(block.start)));
}

test('block height is proportional to time', () => {
  expect(
    listHeights(computeLayout(createEntry('09:00-10:00'), createEntry('11:00-14:00'))),
  ).toEqual([HOUR_HEIGHT, 3 * HOUR_HEIGHT]);
});

test('consecutive two-minute entries are each tall enough to tap', () => {
  expect(
    listHeights(computeLayout(createEntry('09:00-09:02'), createEntry('09:02-09:04'))),
  ).toEqual([MIN_BLOCK_HEIGHT, MIN_BLOCK_HEIGHT]);
});

test('only overlapping entries share the width', () => {
  const { blocks } = computeLayout(
    createEntry('09:00-11:00'),
    createEntry('10:00-12:00'),
    createEntry('12:00-13:00'),
  );

  expect(blocks.map(block => `${block.columnIndex}/${block.columnCount}`)).toEqual([
    '0/2',
    '1/2',
    '0/1',
  ]);
});

test('an entry is split around an entry inside its pause', () => {
  const { blocks } = computeLayout(
    createEntry('09:00-10:00', '11:00-12:00'),
    createEntry('10:15-10:45'),
  );

  expect(blocks.map(block => block.columnCount)).toEqual([1, 1, 1]);
});

test('a pause at the end is not drawn', () => {
  const [block] = computeLayout({
    ...createEntry('09:00-11:00'),
    pauses: [parseInterval('10:00', '11:00')],
  }).blocks;

  expect([block.end, getBlockPauses(block)]).toEqual([parseTime('10:00'), []]);
});
