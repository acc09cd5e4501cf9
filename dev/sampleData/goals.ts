import type { Session } from '../../src/db/session';

export async function insertSampleGoals(_session: Session, _now: number) {}
