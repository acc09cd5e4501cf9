import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  summary: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.screen,
    paddingTop: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
