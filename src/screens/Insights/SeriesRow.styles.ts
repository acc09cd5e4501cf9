import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // With a long name or large text, the figures wrap below the name.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', gap: 8 },
  value: { minWidth: 38, textAlign: 'right' },
});
