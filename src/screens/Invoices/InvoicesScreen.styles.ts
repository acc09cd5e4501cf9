import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

export const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap, gap: 8 },
  list: { paddingHorizontal: SPACING.screen, paddingVertical: 8 },
  emptyList: { paddingTop: 10 },
});
