import { ACTIVITY_COLORS } from '../../src/constants/activityColors';
import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import { getActivityPalette, getContrastRatio } from '../../src/rules/color';

test('getContrastRatio matches the WCAG value for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test.each(ACTIVITY_COLORS)('text on $name meets WCAG AA in both themes', ({ value }) => {
  for (const theme of [LIGHT_THEME, DARK_THEME]) {
    const { fill, tint } = getActivityPalette(value, theme);

    expect(getContrastRatio(theme.colors.onPrimary, fill)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(theme.colors.text, tint)).toBeGreaterThanOrEqual(4.5);
  }
});
