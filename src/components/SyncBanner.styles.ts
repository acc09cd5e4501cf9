import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';

export const styles = StyleSheet.create({
  banner: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingTop: 3,
    paddingHorizontal: SPACING.screen,
  },
});
