import dayjs from 'dayjs';
import { FREE_ENTITLEMENT, hasProAccess } from '../src/rules/pro';
import { createTaskQueue } from '../src/rules/taskQueue';
import type { Billing, Entitlement, Product } from '../src/types/billing';
import type { Devices } from '../src/types/devices';
import type { SqlValue } from '../src/types/sql';

export const BILLING_MODES = ['succeed', 'cancel', 'slow', 'fail'] as const;
export const SLOW_RESPONSE_MS = 4000;

export const LIFETIME_ENTITLEMENT: Entitlement = {
  status: 'lifetime',
  productId: 'lifetime',
  expiresAt: null,
};
export const EXPIRED_ENTITLEMENT: Entitlement = { ...FREE_ENTITLEMENT, status: 'expired' };

const FILE_NAME = 'local-billing.db';

const PRODUCTS: Product[] = [
  { id: 'monthly', plan: 'monthly', displayPrice: '$2.99', trialDays: 0 },
  { id: 'yearly', plan: 'yearly', displayPrice: '$19.99', trialDays: 7 },
  { id: 'lifetime', plan: 'lifetime', displayPrice: '$49.99', trialDays: 0 },
];

export interface LocalBilling extends Billing {
  mode: (typeof BILLING_MODES)[number];
  /** Replaces what the user owns. The app learns of it at its next refresh or restore. */
  setEntitlement(entitlement: Entitlement): Promise<void>;
}

function createEntitlement({ id, plan, trialDays }: Product, now: number): Entitlement {
  if (plan === 'lifetime') {
    return LIFETIME_ENTITLEMENT;
  }
  const expiry =
    trialDays > 0
      ? dayjs(now).add(trialDays, 'day')
      : dayjs(now).add(1, plan === 'yearly' ? 'year' : 'month');
  return {
    status: trialDays > 0 ? 'trial' : 'active',
    productId: id,
    expiresAt: expiry.toISOString(),
  };
}

/**
 * A Billing that charges nothing and never renews. It keeps the entitlement in its own SQLite file,
 * because it is created before the app's database is open.
 */
export function createLocalBilling({
  clock,
  databaseFiles,
}: Pick<Devices, 'clock' | 'databaseFiles'>): LocalBilling {
  const enqueueTask = createTaskQueue();

  function runQuery(sql: string, params?: SqlValue[]) {
    return enqueueTask(async () => {
      const connection = await databaseFiles.open(FILE_NAME);
      try {
        await connection.query(
          'CREATE TABLE IF NOT EXISTS entitlement (id INTEGER PRIMARY KEY, value TEXT NOT NULL)',
        );
        return await connection.query(sql, params);
      } finally {
        await connection.close();
      }
    });
  }

  async function readEntitlement(): Promise<Entitlement> {
    const [row] = await runQuery('SELECT value FROM entitlement');
    const entitlement: Entitlement = row ? JSON.parse(String(row[0])) : FREE_ENTITLEMENT;
    const hasExpired = entitlement.status !== 'free' && !hasProAccess(entitlement, clock.getTime());
    return hasExpired ? { ...entitlement, status: 'expired' } : entitlement;
  }

  async function listProducts(): Promise<Product[]> {
    const isTrialAvailable = (await readEntitlement()).status === 'free';
    return isTrialAvailable ? PRODUCTS : PRODUCTS.map(product => ({ ...product, trialDays: 0 }));
  }

  async function simulateRequest() {
    if (billing.mode === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (billing.mode === 'fail') {
      throw new Error('Local Billing: mode is "fail"');
    }
  }

  const billing: LocalBilling = {
    mode: 'succeed',
    getProducts: () => simulateRequest().then(listProducts),
    restore: () => simulateRequest().then(readEntitlement),
    currentEntitlement: () => simulateRequest().then(readEntitlement),
    async purchase(productId) {
      await simulateRequest();
      const product = (await listProducts()).find(({ id }) => id === productId);
      if (!product) {
        throw new Error(`Local Billing: unknown productId "${productId}"`);
      }
      if (billing.mode === 'cancel') {
        return null;
      }
      const entitlement = createEntitlement(product, clock.getTime());
      await billing.setEntitlement(entitlement);
      return entitlement;
    },
    async setEntitlement(entitlement) {
      await runQuery('REPLACE INTO entitlement VALUES (1, ?)', [JSON.stringify(entitlement)]);
    },
  };
  return billing;
}
