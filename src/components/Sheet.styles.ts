import { RADII, SPACING } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    maxHeight: '88%',
    flexShrink: 1,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  fullHeight: { height: '88%' },
  titleRow: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen, gap: SPACING.gap },
}));
