import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingTop: SPACING.screen, paddingBottom: SPACING.screen - SPACING.gap },
  item: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap, gap: SPACING.gap },
  sectionTitle: { marginTop: 8, marginHorizontal: 4 },
});
