import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  footer: { gap: 10, paddingHorizontal: 14, paddingTop: 2, paddingBottom: 14 },
});
