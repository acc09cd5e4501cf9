import { StyleSheet } from 'react-native';
import { SHADOWS, SPACING } from '../constants/theme';

export const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: 0,
    paddingBottom: 14,
    pointerEvents: 'box-none',
  },
  button: { borderRadius: 18, boxShadow: SHADOWS.floating },
});
