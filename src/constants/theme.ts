const lightColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  /** Inputs, tracks and secondary buttons on a surface. */
  inset: '#F6F7F9',
  border: '#E5E7EB',
  raisedBorder: '#FFFFFF',
  text: '#111827',
  muted: '#6B7280',
  primary: '#2563EB',
  /** The panel inside the blue header. */
  primaryPanel: '#1E53C6',
  /** A button on the blue header. */
  primaryControl: 'rgba(255, 255, 255, 0.18)',
  primaryTint: '#EFF4FE',
  onPrimary: '#FFFFFF',
  link: '#2563EB',
  error: '#DC2626',
  success: '#15803D',
  warning: '#B45309',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  toast: '#1E293B',
  toastError: '#B91C1C',
  toastAction: '#93C5FD',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  inset: '#162033',
  border: '#334155',
  raisedBorder: '#334155',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  primaryTint: '#1C3058',
  link: '#60A5FA',
  error: '#F97373',
  success: '#4ADE80',
  warning: '#FBBF24',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  toast: '#334155',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
export const DARK_THEME: Theme = { isDark: true, colors: darkColors };

/** PostScript names of the bundled Inter files. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const RADII = { control: 14, panel: 16, card: 20, header: 28, pill: 999 } as const;
export const SPACING = { screen: 18, card: 18, gap: 12 } as const;
export const TOUCH_TARGET = 44;

export const SHADOWS = {
  card: '0 3px 12px rgba(15, 23, 42, 0.06)',
  raised: '0 6px 18px rgba(15, 23, 42, 0.10)',
  floating: '0 6px 16px rgba(37, 99, 235, 0.35)',
  tabBar: '0 -4px 16px rgba(15, 23, 42, 0.07)',
} as const;
