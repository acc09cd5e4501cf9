import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: 6, paddingBottom: 48 },
  heading: { marginTop: 12, marginBottom: 8, marginHorizontal: 4 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 6,
    marginBottom: 8,
    borderRadius: 16,
  },
  indented: { marginLeft: 24 },
  name: { flex: 1, minHeight: TOUCH_TARGET },
  restore: { marginHorizontal: 8 },
});
