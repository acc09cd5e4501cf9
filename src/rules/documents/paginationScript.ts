import { markup } from './markup';

/**
 * Runs in the web view before printing, and distributes the children of `<main>` over page
 * elements. WebKit neither repeats a `<thead>` nor keeps a table row whole, and it has no page
 * counters, but it honours forced breaks. Only the engine can measure text in any script.
 *
 * A table is split between its `<tbody>` elements, and its caption and header repeat. Content that
 * is taller than a page stretches its page element, so it runs on to the next sheet uncut.
 * This is source text because Hermes does not keep the source of functions.
 */
export const PAGINATION_SCRIPT = markup`
  const blocks = [...document.querySelector('main').children];
  const pageTemplate = document.querySelector('template').content.firstElementChild;
  const pages = [];
  let content;
  let contentHeight;

  // Only the page being filled is attached, so each measurement takes constant time.
  function startPage() {
    const page = pageTemplate.cloneNode(true);
    pages.push(page);
    document.body.replaceChildren(page);
    content = page.querySelector('.content');
    contentHeight = content.offsetHeight;
  }

  function isOverflowing() {
    return content.offsetHeight > contentHeight;
  }

  function appendBlock(block) {
    content.append(block);
    if (isOverflowing() && content.children.length > 1) {
      startPage();
      content.append(block);
    }
  }

  function appendTable(table) {
    const rowGroups = [...table.tBodies];
    rowGroups.forEach(rowGroup => rowGroup.remove());
    let fragment;
    for (const rowGroup of rowGroups) {
      if (fragment) {
        fragment.append(rowGroup);
        if (!isOverflowing()) {
          continue;
        }
        startPage();
      }
      fragment = table.cloneNode(true);
      fragment.append(rowGroup);
      appendBlock(fragment);
    }
  }

  startPage();
  blocks.forEach(block => (block.tagName === 'TABLE' ? appendTable(block) : appendBlock(block)));
  pages.forEach((page, index) => {
    page.querySelector('.page-number').textContent = 'Page ' + (index + 1) + ' of ' + pages.length;
  });
  document.body.replaceChildren(...pages);
`;
