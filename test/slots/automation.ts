export function createAutomationStandIns(_clock: { getTime(): number }) {
  return {};
}
