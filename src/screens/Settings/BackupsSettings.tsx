export function BackupsSettings() {
  return null;
}
