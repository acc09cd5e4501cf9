export function GoalsSettings() {
  return null;
}

export function ProSettings() {
  return null;
}
