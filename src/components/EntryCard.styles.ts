import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { paddingVertical: 12, marginBottom: 10 },
  selectionMark: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});
