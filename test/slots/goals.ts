export function createGoalsStandIns(_clock: { getTime(): number }) {
  return {};
}
