import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  eventCard: { paddingVertical: 14, gap: 8 },
  activity: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
