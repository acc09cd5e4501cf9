import type { Session } from '../../src/db/session';

export async function insertSampleInvoices(_session: Session, _now: number) {}
