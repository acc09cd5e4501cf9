import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  header: { gap: 8, marginBottom: 4 },
  listTitle: { marginTop: 8 },
});
