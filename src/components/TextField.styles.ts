import { FONTS, RADII } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  text: { fontFamily: FONTS.medium, fontSize: 16, color: colors.text },
  // Fits between the header and the footer of the smallest iPhone while the keyboard is open.
  multiline: { minHeight: 88, maxHeight: 140, paddingTop: 12, paddingBottom: 12 },
  invalid: { borderColor: colors.error },
}));
