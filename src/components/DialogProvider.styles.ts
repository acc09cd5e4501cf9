import { StyleSheet } from 'react-native';
import { SHADOWS } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: 22,
    backgroundColor: colors.backdrop,
  },
  card: {
    maxHeight: '94%',
    borderRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  content: { padding: 22, paddingBottom: 12, gap: 10 },
  actions: { marginTop: 8, gap: 8 },
}));
