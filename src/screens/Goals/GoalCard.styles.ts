import { RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  card: { paddingVertical: 16 },
  titleButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  unlockRow: {
    justifyContent: 'space-between',
    marginBottom: -14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  historyRow: {
    justifyContent: 'space-between',
    rowGap: 6,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  marks: { flexDirection: 'row', gap: 3 },
  mark: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
