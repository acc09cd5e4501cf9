import { FONTS, SHADOWS } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const TAB_BAR_HEIGHT = 62;

export const useStyles = defineStyles(colors => ({
  barCard: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.tabBar,
  },
  bar: { paddingTop: 6, borderTopWidth: 0, backgroundColor: 'transparent' },
  label: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
}));
