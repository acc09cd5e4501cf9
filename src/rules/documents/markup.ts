/** HTML source that is safe to embed. A plain string is always treated as text. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | false | Markup | readonly Markup[];

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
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
