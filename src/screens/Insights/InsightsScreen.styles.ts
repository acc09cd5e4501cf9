import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { SPACING, TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { padding: SPACING.screen, paddingTop: SPACING.gap, gap: SPACING.gap },
  aboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  // The rows of controls scroll sideways to the edges of the screen.
  controls: { marginHorizontal: -SPACING.screen, gap: 6 },
  controlRow: { flexGrow: 1, paddingHorizontal: SPACING.screen, gap: 8 },
  units: { flexGrow: 4 },
  moreSegment: { minWidth: TOUCH_TARGET },
});
