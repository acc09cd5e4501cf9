import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 6, paddingRight: 10 },
});
