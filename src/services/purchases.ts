import { hasProAccess } from '../rules/pro';
import type { Billing, Entitlement, Product } from '../types/billing';
import type { Services } from './context';
import { saveEntitlement } from './entitlement';

/** `notSaved`: the store granted Pro, but the write failed. The entitlement worker retries it. */
type GrantOutcome = 'unlocked' | 'notSaved';
export type PurchaseOutcome = GrantOutcome | 'cancelled' | 'pending';
export type RestoreOutcome = GrantOutcome | 'nothingToRestore';

/** Returns null if `entitlement` gives no Pro access. */
async function applyEntitlement(
  services: Services,
  entitlement: Entitlement,
): Promise<GrantOutcome | null> {
  const outcome = await saveEntitlement(services, entitlement).then(
    () => 'unlocked' as const,
    () => 'notSaved' as const,
  );
  return hasProAccess(entitlement, services.devices.clock.getTime()) ? outcome : null;
}

/** Resolves to an empty list if purchases are unavailable. */
export async function loadProducts({ devices }: Services): Promise<Product[]> {
  return devices.billing ? devices.billing.getProducts() : [];
}

export async function purchaseProduct(
  services: Services,
  billing: Billing,
  productId: string,
): Promise<PurchaseOutcome> {
  const entitlement = await billing.purchase(productId);
  if (entitlement === null) {
    return 'cancelled';
  }
  // A purchase that awaits approval, as with Ask to Buy, gives no access yet.
  return (await applyEntitlement(services, entitlement)) ?? 'pending';
}

export async function restorePurchases(
  services: Services,
  billing: Billing,
): Promise<RestoreOutcome> {
  return (await applyEntitlement(services, await billing.restore())) ?? 'nothingToRestore';
}
