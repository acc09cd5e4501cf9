import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  // Continues the launch screen's colour while the database opens.
  opening: { flex: 1, backgroundColor: colors.primary },
}));
