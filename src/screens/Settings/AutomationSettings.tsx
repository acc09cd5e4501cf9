export function AutomationSettings() {
  return null;
}
