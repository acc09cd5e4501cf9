export const ENTITLEMENT_STATUSES = ['free', 'trial', 'active', 'lifetime', 'expired'] as const;

export interface Entitlement {
  status: (typeof ENTITLEMENT_STATUSES)[number];
  productId: string | null;
  /** ISO 8601. */
  expiresAt: string | null;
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
