import type { Entitlement } from '../types/billing';

export const FREE_ENTITLEMENT: Entitlement = { status: 'free', productId: null, expiresAt: null };

/** The single definition of Pro access. Expiry depends only on the clock, so it works offline. */
export function hasProAccess({ status, expiresAt }: Entitlement, now: number): boolean {
  if (status === 'trial' || status === 'active') {
    return expiresAt === null || now < Date.parse(expiresAt);
  }
  return status === 'lifetime';
}
