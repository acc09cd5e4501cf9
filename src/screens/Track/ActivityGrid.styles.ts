import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: 10, paddingBottom: SPACING.gap },
  search: { marginBottom: SPACING.gap },
  heading: { marginTop: 6, marginBottom: 10, marginHorizontal: 4 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.gap,
    marginHorizontal: -SPACING.gap / 2,
    marginBottom: SPACING.gap,
  },
  cell: { width: '50%', flexDirection: 'row', paddingHorizontal: SPACING.gap / 2 },
  fullWidthCell: { width: '100%' },
  subcategory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    marginBottom: SPACING.gap,
  },
});
