import type { Session } from '../../src/db/session';

export async function insertSampleAutomation(_session: Session, _now: number) {}
