import { FREE_GOAL_LIMIT, FREE_GROUP_LIMIT } from '../constants/limits';
import type { EntitlementState, Plan, Product, ProFeature } from '../types/billing';
import { formatDate } from './format';

/** Tells the user why the Paywall opened. */
export const PRO_FEATURE_REASONS: Record<ProFeature, string> = {
  goals: `${FREE_GOAL_LIMIT} active goals are free. Pro has no limit.`,
  groups: `${FREE_GROUP_LIMIT} groups are free. Pro has no limit.`,
  subcategories: 'Subcategories are part of Pro.',
  rates: 'Hourly rates and earnings are part of Pro.',
  invoices: 'Invoices are part of Pro.',
  pdfExport: 'PDF export is part of Pro.',
  places: 'Tracking by place is part of Pro.',
  calendar: 'Calendar import is part of Pro.',
  health: 'Health import is part of Pro.',
  reminders: 'Reminders are part of Pro.',
};

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const BILLING_INTERVALS: Record<Plan, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

export function describeOffer({ plan, trialDays }: Product): string {
  if (trialDays > 0) {
    return `${trialDays}-day free trial`;
  }
  return plan === 'lifetime' ? 'No subscription' : 'Cancel any time';
}

export function describePurchaseAction({ plan, trialDays }: Product): string {
  if (trialDays > 0) {
    return 'Start free trial';
  }
  return plan === 'lifetime' ? 'Buy Lifetime' : 'Subscribe';
}

export function describeRenewalTerms({ plan, displayPrice, trialDays }: Product): string {
  const price = `${displayPrice} ${BILLING_INTERVALS[plan]}`;
  if (plan === 'lifetime') {
    return `You pay ${price}. Nothing renews.`;
  }
  const charge = trialDays > 0 ? `${trialDays} days free, then ${price}` : price;
  return `${charge}. Renews automatically unless you cancel at least a day before.`;
}

export function describeEntitlement({ status, expiresAt, isPro }: EntitlementState): string {
  if (status === 'free') {
    return 'Invoices, automatic tracking and more';
  }
  if (!isPro) {
    return 'Expired. All your data is still here.';
  }
  if (status === 'lifetime') {
    return 'Yours for life';
  }
  const label = status === 'trial' ? 'Free trial' : 'Subscribed';
  return expiresAt === null ? label : `${label} until ${formatDate(Date.parse(expiresAt))}`;
}
