import { RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';
import { HEADER_OVERLAP } from './Header.styles';

export const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  overlapping: {
    marginTop: -HEADER_OVERLAP,
    marginHorizontal: SPACING.screen,
    padding: 9,
    zIndex: 1,
    // In the dark theme, the shadow does not separate the stepper from cards that scroll under it.
    borderWidth: 1,
    borderColor: colors.raisedBorder,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
