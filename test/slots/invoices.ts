export function createInvoicesStandIns(_clock: { getTime(): number }) {
  return {};
}
