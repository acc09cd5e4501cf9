import { RADII, SHADOWS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { defineStyles } from '../hooks/useTheme';

export const useStyles = defineStyles(colors => ({
  frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    marginHorizontal: SPACING.screen,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.panel,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.raised,
  },
  error: { backgroundColor: colors.toastError },
  message: { flex: 1, paddingVertical: 10 },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
