import type { Theme } from '../constants/theme';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;
const MIX_STEP = 0.04;

function parseChannels(color: string): [number, number, number] {
  const parseChannel = (index: number) => parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** Blends two `#RRGGBB` colours. `ratio` 0 returns `base`, and 1 returns `overlay`. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  const overlayChannels = parseChannels(overlay);
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel * (1 - ratio) + (overlayChannels[index] ?? 0) * ratio),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG 2 contrast ratio. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Darkens or lightens `color` until it has `minRatio` against `background`. */
function ensureContrast(color: string, background: string, minRatio: number): string {
  const target =
    getContrastRatio(background, BLACK) > getContrastRatio(background, WHITE) ? BLACK : WHITE;
  for (let ratio = 0; ratio < 1; ratio += MIX_STEP) {
    const candidate = mixColors(color, target, ratio);
    if (getContrastRatio(candidate, background) >= minRatio) {
      return candidate;
    }
  }
  return target;
}

export interface ActivityPalette {
  /** A solid background on which white text meets WCAG AA. */
  fill: string;
  /** A faint background on which the theme's text colour meets WCAG AA. */
  tint: string;
  /** Icons and edges drawn on `tint` or on a surface. */
  accent: string;
}

export function getActivityPalette(color: string, theme: Theme): ActivityPalette {
  const tint = mixColors(theme.colors.surface, color, theme.isDark ? 0.24 : 0.15);
  return {
    fill: ensureContrast(color, WHITE, TEXT_CONTRAST),
    tint,
    accent: ensureContrast(color, tint, GRAPHIC_CONTRAST),
  };
}
