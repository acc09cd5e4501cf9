import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14, marginBottom: 10 },
  badges: { rowGap: 6 },
});
