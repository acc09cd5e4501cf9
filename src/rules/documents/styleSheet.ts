import { LIGHT_THEME } from '../../constants/theme';
import type { PageSize } from '../../types/pdf';
import { markup, type Markup } from './markup';

// In points.
const PAGE_MARGIN = 48;
const FOOTER_HEIGHT = 28;
/** Unused space below the footer. It also keeps rounding in the engine from adding blank sheets. */
const BOTTOM_MARGIN = 30;

/**
 * iOS ignores `@page` margins and scales the document to the paper's width. A page element is
 * therefore exactly as wide as the paper, and holds the margins as padding.
 */
export function buildStyleSheet({ width, height }: PageSize): Markup {
  const { text, muted, border, primary, primaryTint, error } = LIGHT_THEME.colors;
  const contentHeight = height - PAGE_MARGIN - FOOTER_HEIGHT - BOTTOM_MARGIN;
  return markup`
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { width: ${width}pt; color: ${text}; font: 9.5pt/1.4 'Helvetica Neue', Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
    .page { padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
    .page + .page { break-before: page; }
    .content { display: flow-root; min-height: ${contentHeight}pt; }
    .content > * + * { margin-top: 24pt; }
    footer { display: flex; justify-content: space-between; align-items: flex-end; height: ${FOOTER_HEIGHT}pt; color: ${muted}; font-size: 8pt; }

    header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 18pt; border-bottom: 2pt solid ${primary}; }
    h1 { color: ${primary}; font-size: 26pt; line-height: 1.15; letter-spacing: -0.5pt; }
    h2, thead th { color: ${muted}; font-size: 7.5pt; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase; }
    h2 { margin-bottom: 4pt; }
    .subtitle { margin-top: 2pt; font-size: 12pt; }
    .headline { flex: none; padding-top: 4pt; text-align: right; }
    .headline p { font-size: 20pt; font-weight: 700; line-height: 1.2; }
    .void { color: ${error}; }
    .columns { display: flex; gap: 24pt; }
    .columns > * { flex: 1; min-width: 0; }
    .columns p + h2 { margin-top: 8pt; }
    .multiline { white-space: pre-line; }
    .user-text { unicode-bidi: plaintext; text-align: left; }
    .strong { font-weight: 700; }
    .muted { color: ${muted}; }

    table { width: 100%; border-spacing: 0; table-layout: fixed; }
    caption { padding-bottom: 4pt; font-size: 12pt; font-weight: 700; text-align: left; }
    th, td { padding: 5pt 6pt; text-align: left; vertical-align: top; }
    thead th { border-bottom: 1pt solid ${text}; vertical-align: bottom; }
    td { border-bottom: 0.75pt solid ${border}; }
    .number { text-align: right; font-variant-numeric: tabular-nums; }
    .subtotal td { border-bottom: 0; }
    .total td { border-bottom: 0; background: ${primaryTint}; font-weight: 700; }
    .grid .number { padding-left: 0; }
    .bar { height: 7pt; min-width: 1pt; margin-top: 3pt; border-radius: 2pt; }
  `;
}
