import { PAGE_SIZES, type PaperFormat } from '../../constants/invoices';
import type { PrintableDocument } from '../../types/pdf';
import { markup, type Markup } from './markup';
import { PAGINATION_SCRIPT } from './paginationScript';
import { buildStyleSheet } from './styleSheet';

/** In code points. Each takes up to 4 of the 255 bytes that a file name may have. */
const MAX_FILE_NAME_LENGTH = 60;

/** Replaces the characters that a file system or a file URL reserves. */
function sanitizeFileName(name: string): string {
  // eslint-disable-next-line no-control-regex
  const safeName = name.replace(/[\\/:*?"<>|#%\u0000-\u001f]+/g, '-');
  return Array.from(safeName).slice(0, MAX_FILE_NAME_LENGTH).join('');
}

/** Renders an activity's name, with the entry's note below it. */
export function renderDescriptionCell(activityName: string, note: string): Markup {
  return markup`<td><p class="user-text">${activityName}</p>${
    note !== '' && markup`<p class="user-text muted">${note}</p>`
  }</td>`;
}

interface DocumentParts {
  /** Repeated in the footer of each page. */
  title: string;
  fileName: string;
  /** Tables, which may be split across pages, and other elements, which are not. */
  blocks: Markup;
}

export function buildDocument(
  { title, fileName, blocks }: DocumentParts,
  paperFormat: PaperFormat,
): PrintableDocument {
  const pageSize = PAGE_SIZES[paperFormat];
  const { source } = markup`<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${buildStyleSheet(pageSize)}</style>
      </head>
      <body>
        <main>${blocks}</main>
        <template>
          <div class="page">
            <div class="content"></div>
            <footer><span>${title}</span><span class="page-number"></span></footer>
          </div>
        </template>
        <script>${PAGINATION_SCRIPT}</script>
      </body>
    </html>`;
  return { fileName: sanitizeFileName(fileName), html: source, pageSize };
}
