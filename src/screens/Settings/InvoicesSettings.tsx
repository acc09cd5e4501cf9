export function InvoicesSettings() {
  return null;
}
