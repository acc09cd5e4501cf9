import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { SPACING } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { padding: SPACING.screen, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
