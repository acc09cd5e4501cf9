import { RADII, TOUCH_TARGET } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { backgroundColor: colors.primaryControl },
  inset: { backgroundColor: colors.inset },
  plain: {},
}));
