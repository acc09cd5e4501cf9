import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stacked: { gap: 4 },
  beside: { alignItems: 'flex-end', maxWidth: '60%' },
  below: { alignSelf: 'flex-start', maxWidth: '100%' },
});
