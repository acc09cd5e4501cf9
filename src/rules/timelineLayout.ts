import { HOUR_MS, SECOND_MS } from '../constants/time';
import type { Entry } from '../types/records';
import type { Interval } from '../types/time';
import { floorToSecond } from './calendar';
import { groupBy } from './collections';
import { getDurationWithin, getSegments, isTicking } from './entryTiming';
import { findGaps } from './gaps';
import { clipIntervals, subtractIntervals } from './intervals';

export const HOUR_HEIGHT = 72;
export const MIN_BLOCK_HEIGHT = 44;
export const MIN_GAP_HEIGHT = 24;

export interface TimelineBlock extends Interval {
  entry: Entry;
  segments: Interval[];
  columnIndex: number;
  columnCount: number;
}

export interface TimelineLayout {
  blocks: TimelineBlock[];
  gaps: Interval[];
  /** Maps an instant of the day to its vertical offset in points. */
  getOffset(instant: number): number;
}

export function getBlockPauses(block: TimelineBlock): Interval[] {
  return subtractIntervals([block], block.segments);
}

/** True for the block in which a ticking entry is at `now`. */
export function isBlockGrowing(block: TimelineBlock, now: number): boolean {
  return isTicking(block.entry) && block.end >= floorToSecond(now);
}

export function getBlockDuration(block: TimelineBlock, now: number): number {
  return getDurationWithin(block.entry, block, now);
}

/** An entry is one block, except that it is split at each pause that holds another entry's time. */
function buildBlocks(entries: Entry[], day: Interval, now: number): TimelineBlock[] {
  const segmentsByEntry = entries.map(entry => {
    // A timer started this second has no tracked time yet, but must be visible.
    const visibleUntil = isTicking(entry) ? Math.max(now, entry.start + SECOND_MS) : now;
    return { entry, segments: clipIntervals(getSegments(entry, visibleUntil), day) };
  });
  const allSegments = segmentsByEntry.flatMap(({ segments }) => segments);

  const blocks: TimelineBlock[] = [];
  for (const { entry, segments } of segmentsByEntry) {
    let block: TimelineBlock | undefined;
    for (const segment of segments) {
      if (
        !block ||
        clipIntervals(allSegments, { start: block.end, end: segment.start }).length > 0
      ) {
        const { start, end } = segment;
        block = { start, end, entry, segments: [], columnIndex: 0, columnCount: 1 };
        blocks.push(block);
      }
      block.segments.push(segment);
      block.end = segment.end;
    }
  }
  return blocks.sort((a, b) => a.start - b.start || b.end - a.end);
}

/** Puts each block in the first free column of its cluster of overlapping blocks. */
function assignColumns(blocks: TimelineBlock[]) {
  let cluster: TimelineBlock[] = [];
  let columnEnds: number[] = [];
  for (const block of blocks) {
    if (columnEnds.every(end => end <= block.start)) {
      cluster = [];
      columnEnds = [];
    }
    const freeIndex = columnEnds.findIndex(end => end <= block.start);
    block.columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[block.columnIndex] = block.end;
    cluster.push(block);
    for (const member of cluster) {
      member.columnCount = columnEnds.length;
    }
  }
}

/** The scale is linear, but stretches so that each label fits and each gap can be tapped. */
function buildScale(
  blocks: TimelineBlock[],
  gaps: Interval[],
  day: Interval,
): (instant: number) => number {
  const labelSegments = blocks.flatMap(block => block.segments.slice(0, 1));
  const constraints = [
    ...labelSegments.map(({ start, end }) => ({ start, end, minHeight: MIN_BLOCK_HEIGHT })),
    ...gaps.map(({ start, end }) => ({ start, end, minHeight: MIN_GAP_HEIGHT })),
  ];
  const constraintsByEnd = groupBy(constraints, constraint => constraint.end);
  const instants = [
    ...new Set([day, ...constraints].flatMap(({ start, end }) => [start, end])),
  ].sort((a, b) => a - b);

  const offsets = new Map([[day.start, 0]]);
  const spans: (Interval & { top: number; bottom: number })[] = [];
  let start = day.start;
  let top = 0;
  for (const end of instants.slice(1)) {
    const minimums = (constraintsByEnd.get(end) ?? []).map(
      constraint => (offsets.get(constraint.start) ?? 0) + constraint.minHeight,
    );
    const bottom = Math.max(top + ((end - start) / HOUR_MS) * HOUR_HEIGHT, ...minimums);
    offsets.set(end, bottom);
    spans.push({ start, end, top, bottom });
    start = end;
    top = bottom;
  }

  const totalHeight = top;
  return instant => {
    const span = spans.find(({ end }) => instant < end);
    return span
      ? span.top + ((span.bottom - span.top) * (instant - span.start)) / (span.end - span.start)
      : totalHeight;
  };
}

export function computeTimelineLayout(
  entries: Entry[],
  day: Interval,
  now: number,
): TimelineLayout {
  const blocks = buildBlocks(entries, day, now);
  assignColumns(blocks);
  const gaps = findGaps(day, blocks, now);
  return { blocks, gaps, getOffset: buildScale(blocks, gaps, day) };
}
