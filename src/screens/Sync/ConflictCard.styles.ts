import { RADII } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  version: {
    gap: 10,
    padding: 12,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
