import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -7, rowGap: 6 },
  month: { width: '33.33%', paddingHorizontal: 7, gap: 3 },
  calendar: { aspectRatio: 7 / 6, pointerEvents: 'none' },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  legendCells: { width: 70, height: 14 },
});
