import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
    alignSelf: 'stretch',
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
