import { eq, sql } from 'drizzle-orm';
import type { Conflict } from '../../types/sync';
import { conflicts } from '../schema/sync';
import type { Session } from '../session';
import { selectRecords } from './records';

/** Lists the unresolved conflicts created after `createdAfter`, newest first. */
export function listConflicts(session: Session, createdAfter: number): Promise<Conflict[]> {
  return selectRecords(
    session,
    'conflict',
    sql`WHERE deleted = 0 AND created_at > ${createdAfter} ORDER BY created_at DESC, id`,
  );
}

export async function softDeleteConflict(session: Session, conflictId: string) {
  await session.update(conflicts).set({ deleted: true }).where(eq(conflicts.id, conflictId));
}
