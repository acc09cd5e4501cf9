import { sql, type SQL } from 'drizzle-orm';
import { floorToSecond } from '../../rules/calendar';
import type { SearchTerm } from '../../rules/search';
import { normalizeSearchText } from '../../rules/text';
import type { Entry } from '../../types/records';
import { entries } from '../schema/entries';
import { isLive, isOneOf, selectJson, type Session } from '../session';
import { selectRecords } from './records';

const FOLD_BATCH_SIZE = 500;

export async function hasUnfoldedNotes(session: Session): Promise<boolean> {
  const rows = await session.values(sql`SELECT 1 FROM folded_notes WHERE folded IS NULL LIMIT 1`);
  return rows.length > 0;
}

export async function foldNoteBatch(session: Session): Promise<void> {
  const notes = await selectJson<Record<string, string>>(
    session,
    sql`SELECT json_group_object(id, note) FROM entries WHERE id IN (
      SELECT entry_id FROM folded_notes WHERE folded IS NULL LIMIT ${FOLD_BATCH_SIZE})`,
  );
  const batch = Object.fromEntries(
    Object.entries(notes).map(([id, note]) => [id, normalizeSearchText(note)]),
  );
  await session.run(sql`
    REPLACE INTO folded_notes (entry_id, folded)
    SELECT key, value FROM json_each(${JSON.stringify(batch)})`);
}

function matchTerm({ text, activityIds }: SearchTerm): SQL {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql`(${isOneOf(entries.activityId, activityIds)}
    OR note LIKE ${pattern} ESCAPE '!'
    OR id IN (SELECT entry_id FROM folded_notes WHERE instr(folded, ${text})))`;
}

function matchTerms(terms: readonly SearchTerm[]): SQL {
  return sql.join([isLive(entries), ...terms.map(matchTerm)], sql` AND `);
}

/** `NOT INDEXED` reads the table in order, which is faster than looking up each row of an index. */
function buildMatchSource(terms: readonly SearchTerm[]): SQL {
  return sql`entries NOT INDEXED WHERE ${matchTerms(terms)}`;
}

export function sumMatches(
  session: Session,
  terms: readonly SearchTerm[],
  now: number,
): Promise<{ matchCount: number; totalMs: number }> {
  const end = sql`coalesce(end_at, pause_started_at, ${floorToSecond(now)})`;
  return selectJson(
    session,
    sql`SELECT json_object('matchCount', count(*), 'totalMs', total(max(0, ${end} - start_at - paused_ms)))
      FROM ${buildMatchSource(terms)}`,
  );
}

/** Lists the `limit` matches that ended last, after the running entry if it matches. */
export function listMatches(
  session: Session,
  terms: readonly SearchTerm[],
  limit: number,
): Promise<Entry[]> {
  return selectRecords(
    session,
    'entry',
    sql`INDEXED BY entries_by_end WHERE ${matchTerms(terms)}
      ORDER BY end_at DESC NULLS FIRST LIMIT ${limit}`,
  );
}

export function listMatchIds(session: Session, terms: readonly SearchTerm[]): Promise<string[]> {
  return selectJson(session, sql`SELECT json_group_array(id) FROM ${buildMatchSource(terms)}`);
}
