import type { ProFeature } from '../types/billing';

/** A rejected request. `message` is shown to the user verbatim. */
export class UserError extends Error {}

/** Thrown by a service when `feature` requires Pro. The UI responds by opening the Paywall. */
export class ProRequiredError extends Error {
  readonly feature: ProFeature;

  constructor(feature: ProFeature) {
    super(`Feature "${feature}" requires a Pro entitlement`);
    this.feature = feature;
  }
}

/** Returns the message of the innermost `cause`. Drizzle wraps driver errors in its own. */
export function getRootMessage(error: unknown): string {
  if (typeof error !== 'object' || error === null) {
    return String(error);
  }
  if ('cause' in error && error.cause) {
    return getRootMessage(error.cause);
  }
  return 'message' in error ? String(error.message) : String(error);
}
