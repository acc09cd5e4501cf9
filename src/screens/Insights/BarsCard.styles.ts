import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
});
