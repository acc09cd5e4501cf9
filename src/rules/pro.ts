import type { Entitlement, EntitlementState, Product } from '../types/billing';

export const FREE_ENTITLEMENT: Entitlement = { status: 'free', productId: null, expiresAt: null };

/** The single definition of Pro access. Expiry depends only on the clock, so it works offline. */
export function hasProAccess({ status, expiresAt }: Entitlement, now: number): boolean {
  if (status === 'trial' || status === 'active') {
    return expiresAt === null || now < Date.parse(expiresAt);
  }
  return status === 'lifetime';
}

export function isSameEntitlement(first: Entitlement, second: Entitlement): boolean {
  return (
    first.status === second.status &&
    first.productId === second.productId &&
    first.expiresAt === second.expiresAt
  );
}

/** Excludes what the user already has, so that nobody pays twice. */
export function listPurchasableProducts(
  products: readonly Product[],
  entitlement: EntitlementState,
): Product[] {
  if (entitlement.status === 'lifetime') {
    return [];
  }
  const ownedProductId = entitlement.isPro ? entitlement.productId : null;
  return products.filter(product => product.id !== ownedProductId);
}
