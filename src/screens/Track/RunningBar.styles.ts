import { TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  control: {
    width: TOUCH_TARGET + 2,
    height: TOUCH_TARGET + 2,
    marginLeft: 8,
    borderRadius: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryControl,
  },
  // As tall as the running bar's text, so that tiles do not move when a timer starts or stops.
  idleText: { flex: 1, minHeight: 59, justifyContent: 'center' },
  // With earnings, the text extends into the panel's padding to keep that height.
  threeLines: { marginTop: -4, marginBottom: -5 },
  mainControl: { backgroundColor: colors.onPrimary },
}));
