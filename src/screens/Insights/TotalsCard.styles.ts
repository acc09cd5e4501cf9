import { useWindowDimensions } from 'react-native';
import { defineStyles } from '../../hooks/useTheme';

const VALUE_COLUMNS_WIDTH = 212;

/** The value columns grow with the text size. They wrap below the name when it no longer fits. */
export function useColumnStyle() {
  return { width: VALUE_COLUMNS_WIDTH * useWindowDimensions().fontScale };
}

export const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flexDirection: 'row', flexGrow: 1, flexBasis: 96 },
  values: { flexDirection: 'row', maxWidth: '100%' },
  value: { flex: 1, textAlign: 'right' },
  // The last column holds the longest values: signed changes or cumulative totals.
  lastValue: { flex: 1.2 },
}));
