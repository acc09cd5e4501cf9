// react-native-web ignores the system's text size, so the preview applies it as iOS does.
import { Dimensions } from 'react-native';

/** React Native's multipliers for the default size, the largest standard size and AX1 to AX5. */
export const FONT_SCALES = ['1', '1.353', '1.786', '2.143', '2.643', '3.143', '3.571'] as const;

const STORAGE_KEY = 'fontScale';
const TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] > span)';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

export function loadFontScale(): string {
  return localStorage.getItem(STORAGE_KEY) ?? '1';
}

export function saveFontScale(fontScale: string) {
  localStorage.setItem(STORAGE_KEY, fontScale);
  window.location.reload();
}

/** The scaling props do not reach the DOM, so they are read from the components of `element`. */
function getMaxFontScale(element: Element): number {
  // On iOS, tab labels keep their size and use the Large Content Viewer.
  if (element.closest('[role="tab"]')) {
    return 1;
  }
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

/** Multiplies the font size and line height of all current and future text by `fontScale`. */
export function simulateFontScale(fontScale: number) {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}:not([data-scaled])`);
    // All styles are read before any is written, which avoids one style recalculation per element.
    const measurements = [...elements].map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = Math.min(fontScale, getMaxFontScale(element));
      element.dataset.scaled = '';
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
