import { StyleSheet } from 'react-native';

export const RING_DIAMETER = 156;

export const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: 16, paddingTop: 4 },
  ringCenter: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { alignSelf: 'stretch', gap: 10 },
});
