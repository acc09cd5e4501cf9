import { StyleSheet } from 'react-native';
import { SHADOWS, SPACING } from '../constants/theme';

export const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: 14,
    borderRadius: 18,
    boxShadow: SHADOWS.floating,
  },
  aboveToast: { bottom: 86 },
});
