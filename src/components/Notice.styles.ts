import { RADII } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: RADII.panel,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  action: { alignSelf: 'flex-start', marginLeft: -4, marginBottom: -10 },
}));
