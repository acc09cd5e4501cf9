import { RADII, SPACING } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const HEADER_OVERLAP = 18;

export const useStyles = defineStyles(colors => ({
  header: {
    backgroundColor: colors.primary,
    paddingHorizontal: SPACING.screen,
    paddingBottom: 20,
    gap: 14,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  overlapped: { paddingBottom: 16 + HEADER_OVERLAP },
  actions: { flexDirection: 'row', gap: 8 },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.panel,
    backgroundColor: colors.primaryPanel,
  },
  figure: { flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: 4 },
  figureDivider: { borderLeftWidth: 1, borderLeftColor: colors.primaryControl },
}));
