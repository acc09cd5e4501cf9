export function createCsvStandIns(_clock: { getTime(): number }) {
  return {};
}
