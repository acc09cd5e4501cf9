import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 3,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
