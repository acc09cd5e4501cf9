import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, rowGap: 4 },
  cell: { width: '16.66%', height: TOUCH_TARGET, alignItems: 'center' },
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  round: { borderRadius: RADII.pill },
}));
