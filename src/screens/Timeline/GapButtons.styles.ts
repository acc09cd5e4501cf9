import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';
import { BLOCK_INSET } from './DayCanvas.styles';

export const useStyles = defineStyles(colors => ({
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingLeft: BLOCK_INSET,
    justifyContent: 'center',
  },
  highlight: {
    borderRadius: 10,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.primaryTint,
  },
  row: {
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    marginTop: -10,
    borderRadius: RADII.control,
  },
}));
