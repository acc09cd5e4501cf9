import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
