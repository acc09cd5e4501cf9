import { getSetting, putSetting } from '../db/repositories/settings';
import type { Session } from '../db/session';
import { ProRequiredError } from '../rules/errors';
import { hasProAccess } from '../rules/pro';
import { ENTITLEMENT } from '../rules/settings';
import type { Entitlement, EntitlementState, ProFeature } from '../types/billing';
import type { Services } from './context';

export async function isProActive(session: Session, now: number): Promise<boolean> {
  return hasProAccess(await getSetting(session, ENTITLEMENT), now);
}

export async function requirePro(session: Session, now: number, feature: ProFeature) {
  if (!(await isProActive(session, now))) {
    throw new ProRequiredError(feature);
  }
}

export function loadEntitlementState({ database }: Services): Promise<EntitlementState> {
  return database.read(async (session, now) => {
    const entitlement = await getSetting(session, ENTITLEMENT);
    return { ...entitlement, isPro: hasProAccess(entitlement, now) };
  });
}

export async function saveEntitlement({ database }: Services, entitlement: Entitlement) {
  await database.writeUntracked((session, now) =>
    putSetting(session, ENTITLEMENT, entitlement, now),
  );
  database.announceChange('environment');
}
