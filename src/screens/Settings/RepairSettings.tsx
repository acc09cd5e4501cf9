export function RepairSettings() {
  return null;
}
