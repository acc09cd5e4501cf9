/** HTML source that is safe to embed. A plain string is always treated as text. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | false | Markup | readonly Markup[];

const SPECIAL_CHARACTER = /[&<>"']/;
const SPECIAL_CHARACTERS = new RegExp(SPECIAL_CHARACTER, 'g');

/** Most text needs no escaping, and testing for that is much faster than replacing. */
function escapeHtml(text: string): string {
  return SPECIAL_CHARACTER.test(text)
    ? text.replace(SPECIAL_CHARACTERS, character => `&#${character.charCodeAt(0)};`)
    : text;
}

function renderValue(value: MarkupValue): string {
  if (value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'source' in value ? value.source : value.map(item => item.source).join('');
}

/** A template tag that escapes every interpolated string. `false` renders nothing. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index++) {
    source += literals[index] + renderValue(values[index] ?? false);
  }
  return { source };
}
