import type { Entry } from '../../types/records';

export type EntryDifference =
  'deletion' | 'activity' | 'start' | 'end' | 'pauses' | 'note' | 'rate';

function serializePauses({ pauses, pauseStartedAt }: Entry): string {
  return [...pauses.flatMap(pause => [pause.start, pause.end]), pauseStartedAt].join();
}

/** Lists what the user would see differ between two versions of one entry. */
export function listEntryDifferences(first: Entry, second: Entry): EntryDifference[] {
  if (first.deleted || second.deleted) {
    return first.deleted === second.deleted ? [] : ['deletion'];
  }
  const comparisons: [EntryDifference, boolean][] = [
    ['activity', first.activityId !== second.activityId],
    ['start', first.start !== second.start],
    ['end', first.end !== second.end],
    ['pauses', serializePauses(first) !== serializePauses(second)],
    ['note', first.note !== second.note],
    ['rate', first.rateCentsSnapshot !== second.rateCentsSnapshot],
  ];
  return comparisons.filter(([, isDifferent]) => isDifferent).map(([difference]) => difference);
}
