import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, borderRadius: 10, borderLeftWidth: 4, overflow: 'hidden' },
  texts: { paddingHorizontal: 10, paddingTop: 2 },
  titleRow: { flexDirection: 'row', gap: 6 },
  pause: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  pauseLabel: { marginLeft: 10 },
}));
