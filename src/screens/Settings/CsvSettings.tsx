export function CsvSettings() {
  return null;
}
