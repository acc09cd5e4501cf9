import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

const CELL_HEIGHT = 48;

export const useStyles = defineStyles(colors => ({
  weekdays: { flexDirection: 'row', marginHorizontal: -12 },
  // Six rows in every month keep the stepper from moving between presses.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: 6 * CELL_HEIGHT,
    marginHorizontal: -12,
  },
  column: { width: '14.28%' },
  cell: {
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.link, backgroundColor: colors.primaryTint },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
}));
