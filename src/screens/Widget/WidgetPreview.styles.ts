import { FONTS, RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

const GAP = 6;

export const useStyles = defineStyles(colors => ({
  widget: { flexDirection: 'row', height: 152, gap: GAP, padding: 8, borderRadius: 24 },
  panel: {
    width: 124,
    justifyContent: 'space-between',
    padding: 12,
    borderRadius: RADII.panel,
    backgroundColor: colors.primary,
  },
  grid: { flex: 1, gap: GAP },
  row: { flex: 1, flexDirection: 'row', gap: GAP },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 9,
    borderRadius: RADII.control,
  },
  tileIcons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tileName: { fontFamily: FONTS.bold },
}));
