import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';

/** Layout primitives that do not depend on the theme. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  stack: { gap: SPACING.gap },
  screenContent: { padding: SPACING.screen, gap: SPACING.gap },
});
