import Papa from 'papaparse';

// Leading apostrophes also match, so that text which already looks escaped survives a round trip.
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const NEEDS_QUOTES = /[",;\t\r\n]|^ | $/;
const MAX_EXCERPT_LENGTH = 40;

/** Encodes user text as an RFC 4180 field that a spreadsheet does not run as a formula. */
export function encodeTextCell(text: string): string {
  const cell = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(cell) ? Papa.unparse([[cell]], { quotes: true }) : cell;
}

/** Removes the apostrophe that `encodeTextCell` adds. */
export function unescapeFormula(cell: string): string {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function normalizeLineEnds(text: string): string {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns an empty string if the column is unmapped or the row is shorter. */
export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Shortens a cell for a message or a label. */
export function formatExcerpt(cell: string, maxLength = MAX_EXCERPT_LENGTH): string {
  const text = cell.trim();
  return text.length > maxLength ? `${text.slice(0, maxLength).trimEnd()}…` : text;
}
