import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { paddingHorizontal: 15 },
  titleRow: { justifyContent: 'space-between' },
  // Keeps the full touch target without making the title row taller.
  action: { marginVertical: -12 },
});
