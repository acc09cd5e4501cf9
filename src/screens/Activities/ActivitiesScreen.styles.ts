import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  heading: { marginVertical: 8, marginHorizontal: 4 },
  card: {
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 6,
    marginBottom: 8,
    borderRadius: 16,
  },
  indented: { marginLeft: 24 },
  row: { gap: 0 },
  buttons: { flexDirection: 'row' },
  name: { minHeight: TOUCH_TARGET },
  restore: { marginHorizontal: 8 },
});
