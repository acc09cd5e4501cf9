import { getRevealOffset } from '../../src/rules/scrolling';

const VIEWPORT = { top: 200, height: 240 };

test.each([
  ['a visible input stays where it is', { top: 280, height: 48 }, 200],
  ['an input below the viewport gets room for its error', { top: 500, height: 48 }, 356],
  ['an input above the viewport gets room for its label', { top: 100, height: 48 }, 52],
  ['the offset is never negative', { top: 20, height: 48 }, 0],
  ['the margins shrink for an input that barely fits', { top: 500, height: 220 }, 490],
  ['an input taller than the viewport shows its end', { top: 500, height: 300 }, 560],
])('%s', (_name, input, expectedOffset) => {
  expect(getRevealOffset(input, VIEWPORT)).toBe(expectedOffset);
});
