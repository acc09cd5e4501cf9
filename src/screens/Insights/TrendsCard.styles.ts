import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  trend: { gap: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10 },
});
