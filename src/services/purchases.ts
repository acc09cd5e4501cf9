import { hasProAccess } from '../rules/pro';
import type { Billing, Entitlement, Product } from '../types/billing';
import type { Services } from './context';
import { saveEntitlement } from './entitlement';

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'pending';
export type RestoreOutcome = 'unlocked' | 'nothingToRestore';

/** Returns true if `entitlement` gives Pro access. */
async function applyEntitlement(services: Services, entitlement: Entitlement): Promise<boolean> {
  await saveEntitlement(services, entitlement);
  return hasProAccess(entitlement, services.devices.clock.getTime());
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
  return (await applyEntitlement(services, entitlement)) ? 'unlocked' : 'pending';
}

export async function restorePurchases(
  services: Services,
  billing: Billing,
): Promise<RestoreOutcome> {
  const isPro = await applyEntitlement(services, await billing.restore());
  return isPro ? 'unlocked' : 'nothingToRestore';
}
