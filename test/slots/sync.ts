export function createSyncStandIns(_clock: { getTime(): number }) {
  return {};
}
