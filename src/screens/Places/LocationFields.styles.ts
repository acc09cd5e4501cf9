import { RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  map: {
    height: 240,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
