import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET },
});
