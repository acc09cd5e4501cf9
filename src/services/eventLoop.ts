/**
 * Lets pending touches and renders run between the batches of a long job. React Native's
 * `setImmediate` is a microtask, which does not.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
