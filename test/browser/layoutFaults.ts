import { expect } from '@playwright/test';

/** Runs in the page, so it is self-contained. Returns one message per layout fault. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const MIN_SCROLL_VIEW_HEIGHT = window.innerHeight * 0.3;
  const TOLERANCE = 1;
  const TEXT_SELECTOR = 'div[dir=auto], h1';
  const CONTROL_SELECTOR =
    'button, textarea, input[dir], [role=radio], [role=checkbox], [role=tab]';
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function isSmallTarget(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE;
  }

  function isShortScrollView(element) {
    return (
      getComputedStyle(element).overflowY === 'auto' &&
      element.clientHeight < Math.min(element.scrollHeight - TOLERANCE, MIN_SCROLL_VIEW_HEIGHT)
    );
  }

  function hasBrokenWord(element) {
    const range = document.createRange();
    const textNodes = [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE);
    return textNodes.some(node =>
      [...node.data.matchAll(/[\w$.,:]+/g)].some(word => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map(line => line.top)).size > 1;
      }),
    );
  }

  /** Compares `element` with each painted ancestor, up to the first that scrolls along the axis. */
  function overflowsAlongAxis(element, { overflow, start, end }) {
    const box = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style[overflow] === 'auto') {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      const overflowSize = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
      if (style.backgroundColor !== 'rgba(0, 0, 0, 0)' && overflowSize > TOLERANCE) {
        return true;
      }
    }
    return false;
  }

  const checks = [
    { selector: CONTROL_SELECTOR, hasFault: isSmallTarget, message: 'is under 44 points' },
    { selector: 'div', hasFault: isShortScrollView, message: 'has too little room to scroll' },
    { selector: TEXT_SELECTOR, hasFault: hasBrokenWord, message: 'wraps inside a word' },
    {
      selector: `${TEXT_SELECTOR}, ${CONTROL_SELECTOR}, input`,
      hasFault: element => AXES.some(axis => overflowsAlongAxis(element, axis)),
      message: 'overflows its container',
    },
  ];
  const topLayer = [...document.querySelectorAll('#app, [aria-modal]')].at(-1);
  return checks.flatMap(({ selector, hasFault, message }) =>
    [...topLayer.querySelectorAll(selector)]
      .filter(element => element.checkVisibility() && !element.closest('[inert]'))
      .filter(hasFault)
      .map(element => `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}" ${message}`),
  );
}

/** Retries, because a list or a chart needs a frame to follow its container. */
export function expectNoLayoutFault(page, screenName) {
  return expect.poll(() => page.evaluate(findLayoutFaults), screenName).toEqual([]);
}
