export function ExtensionsSettings() {
  return null;
}
