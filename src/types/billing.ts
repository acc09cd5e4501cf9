export const ENTITLEMENT_STATUSES = ['free', 'trial', 'active', 'lifetime', 'expired'] as const;

export interface Entitlement {
  status: (typeof ENTITLEMENT_STATUSES)[number];
  productId: string | null;
  /** ISO 8601. */
  expiresAt: string | null;
}

export interface EntitlementState extends Entitlement {
  isPro: boolean;
}

export type ProFeature =
  | 'goals'
  | 'groups'
  | 'subcategories'
  | 'rates'
  | 'invoices'
  | 'pdfExport'
  | 'places'
  | 'calendar'
  | 'health'
  | 'reminders';

export type Plan = 'monthly' | 'yearly' | 'lifetime';

export interface Product {
  id: string;
  plan: Plan;
  /** The billed price, formatted by the store in the user's currency. */
  displayPrice: string;
  /** 0 if the product has no free trial or the user has already had it. */
  trialDays: number;
}

/** Every method rejects if the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null if the user cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
