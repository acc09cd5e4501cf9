import { useCallback, useEffect, useRef, useState } from 'react';
import {
  loadProducts,
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../services/purchases';
import type { Billing, Product } from '../types/billing';
import { useServices } from './useServices';

type BillingOperation = 'purchase' | 'restore';
type BillingOutcome =
  PurchaseOutcome | RestoreOutcome | `${BillingOperation}Failed` | 'unavailable';

export interface BillingNotice {
  tone: 'info' | 'success' | 'error';
  message: string;
}

export const BILLING_NOTICES: Record<BillingOutcome, BillingNotice> = {
  unlocked: { tone: 'success', message: 'Pro is unlocked. Thank you!' },
  cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
  pending: { tone: 'info', message: 'Your purchase is pending. Pro unlocks once it’s approved.' },
  nothingToRestore: { tone: 'info', message: 'There is no active purchase to restore.' },
  unavailable: { tone: 'info', message: 'Purchases are unavailable in this version of Daystripe.' },
  notSaved: {
    tone: 'error',
    message:
      'Your purchase is safe, but it couldn’t be saved on this iPhone. Free some storage, then reopen Daystripe.',
  },
  purchaseFailed: {
    tone: 'error',
    message: 'The purchase didn’t go through. Check your connection and try again.',
  },
  restoreFailed: {
    tone: 'error',
    message: 'Couldn’t restore your purchases. Check your connection and try again.',
  },
};

/** Unlike `useQuery`, this does not contact the store again after each database change. */
export function useProducts() {
  const services = useServices();
  const [state, setState] = useState<{ products?: Product[]; hasFailed?: boolean }>({});
  const reloadProducts = useCallback(() => {
    setState({});
    loadProducts(services).then(
      products => setState({ products }),
      () => setState({ hasFailed: true }),
    );
  }, [services]);
  useEffect(reloadProducts, [reloadProducts]);
  return { ...state, reloadProducts };
}

/** Runs one purchase or restore at a time. `notice` describes how the last one ended. */
export function usePurchases(onUnlocked?: () => void) {
  const services = useServices();
  const [pendingOperation, setPendingOperation] = useState<BillingOperation | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);
  // The second tap of a double tap can arrive before `pendingOperation` has rendered.
  const isPending = useRef(false);

  async function runOperation(
    operation: BillingOperation,
    sendRequest: (billing: Billing) => Promise<BillingOutcome>,
  ) {
    const { billing } = services.devices;
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setPendingOperation(operation);
    setNotice(null);
    const outcome = billing
      ? await sendRequest(billing).catch(() => `${operation}Failed` as const)
      : 'unavailable';
    isPending.current = false;
    setPendingOperation(null);
    setNotice(BILLING_NOTICES[outcome]);
    if (outcome === 'unlocked') {
      onUnlocked?.();
    }
  }

  return {
    pendingOperation,
    notice,
    startPurchase: (productId: string) =>
      runOperation('purchase', billing => purchaseProduct(services, billing, productId)),
    startRestore: () => runOperation('restore', billing => restorePurchases(services, billing)),
  };
}
