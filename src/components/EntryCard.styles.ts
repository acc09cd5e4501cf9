import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { paddingVertical: 12, marginBottom: 10 },
  figures: { alignItems: 'flex-end' },
});
