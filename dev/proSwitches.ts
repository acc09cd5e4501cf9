import { FREE_ENTITLEMENT } from '../src/rules/pro';
import type { Services } from '../src/services/context';
import { saveEntitlement } from '../src/services/entitlement';
import type { Entitlement } from '../src/types/billing';
import { EXPIRED_ENTITLEMENT, LIFETIME_ENTITLEMENT, type LocalBilling } from './localBilling';

/** The switches of the preview's panel and the iPhone's dev menu. */
export const PRO_SWITCHES = [
  { label: 'Grant Pro', entitlement: LIFETIME_ENTITLEMENT },
  { label: 'Expire Pro', entitlement: EXPIRED_ENTITLEMENT },
  { label: 'Clear purchases', entitlement: FREE_ENTITLEMENT },
];

/** Updates both Billing and the app, so that the next refresh does not revert the change. */
export async function overrideEntitlement(
  services: Services,
  billing: LocalBilling,
  entitlement: Entitlement,
) {
  await billing.setEntitlement(entitlement);
  await saveEntitlement(services, entitlement);
}
