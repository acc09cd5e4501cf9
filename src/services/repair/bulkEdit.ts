import { ENTRY_ERRORS } from '../../constants/entryErrors';
import { getCatalog, getEffectiveRate } from '../../db/repositories/catalog';
import {
  partitionByInvoice,
  reassignEntries,
  softDeleteEntries,
} from '../../db/repositories/entries';
import type { Session } from '../../db/session';
import { getActivity } from '../../rules/catalog';
import { UserError } from '../../rules/errors';
import type { Services } from '../context';

export interface BulkOutcome {
  changedCount: number;
  /** The number of selected entries that were skipped because they are invoiced. */
  invoicedCount: number;
}

async function changeUninvoicedEntries(
  session: Session,
  entryIds: readonly string[],
  applyChange: (uninvoicedIds: string[]) => Promise<void>,
): Promise<BulkOutcome> {
  const { invoicedIds, uninvoicedIds } = await partitionByInvoice(session, entryIds);
  if (uninvoicedIds.length === 0 && invoicedIds.length > 0) {
    throw new UserError('Everything you selected is invoiced, so nothing was changed.');
  }
  await applyChange(uninvoicedIds);
  return { changedCount: uninvoicedIds.length, invoicedCount: invoicedIds.length };
}

/** A moved entry takes the rate of its new activity, as it does in the Entry Editor. */
export function moveSelectedEntries(
  { database }: Services,
  entryIds: readonly string[],
  activityId: string,
) {
  return database.write(async session => {
    if (getActivity(await getCatalog(session), activityId).archived) {
      throw new UserError(ENTRY_ERRORS.activityUnavailable);
    }
    const rateCentsSnapshot = await getEffectiveRate(session, activityId);
    return changeUninvoicedEntries(session, entryIds, ids =>
      reassignEntries(session, ids, { activityId, rateCentsSnapshot }),
    );
  });
}

export function deleteSelectedEntries({ database }: Services, entryIds: readonly string[]) {
  return database.write((session, now) =>
    changeUninvoicedEntries(session, entryIds, ids => softDeleteEntries(session, ids, now)),
  );
}
