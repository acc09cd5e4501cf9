import { SPACING } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  line: { alignItems: 'flex-start' },
  sheetLine: { paddingVertical: 8 },
  totals: { gap: 6, paddingTop: SPACING.gap, borderTopWidth: 1, borderTopColor: colors.border },
}));
