import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { SPACING } from '../../constants/theme';
import { defineStyles } from '../../hooks/useTheme';

const LABEL_WIDTH = 46;
const LABEL_HEIGHT = 16;
export const BLOCK_INSET = LABEL_WIDTH + 2;
export const CANVAS_PADDING_TOP = 24;

export const useStyles = defineStyles(colors => ({
  content: {
    paddingHorizontal: SPACING.screen,
    paddingTop: CANVAS_PADDING_TOP,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLabel: { width: LABEL_WIDTH - 2 },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  blocks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: BLOCK_INSET,
    right: -1,
    pointerEvents: 'box-none',
  },
  nowLine: {
    position: 'absolute',
    left: LABEL_WIDTH - 2,
    right: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
