import { eq, sql } from 'drizzle-orm';
import type { Place } from '../../types/places';
import { places } from '../schema/places';
import type { Session } from '../session';
import { selectRecords, type NewRecord } from './records';

/** Lists the live places in the order in which they reached this phone. */
export function listPlaces(session: Session): Promise<Place[]> {
  return selectRecords(session, 'place', sql`WHERE deleted = 0 ORDER BY rowid`);
}

export async function updatePlace(
  session: Session,
  placeId: string,
  changes: Partial<NewRecord<'place'>>,
): Promise<void> {
  await session.update(places).set(changes).where(eq(places.id, placeId));
}
