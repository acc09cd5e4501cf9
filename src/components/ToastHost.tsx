import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAction } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { dismissToast } from '../redux/slices/noticesSlice';
import { useAppDispatch, useAppSelector } from '../redux/store';
import { sumValues } from '../rules/collections';
import { undoChange } from '../services/undo';
import { AppText, CompactText } from './AppText';
import { useStyles } from './ToastHost.styles';
import { Touchable } from './Touchable';

const VISIBILITY_MS = 6000;
const BOTTOM_MARGIN = 10;

function ToastCard() {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const toast = useAppSelector(state => state.notices.toast);
  if (!toast) {
    return null;
  }

  const { message, isError, changeId } = toast;
  function undoToastChange(undoneChangeId: number) {
    dispatch(dismissToast());
    runAction(services => undoChange(services, undoneChangeId));
  }

  return (
    <View style={[styles.toast, isError && styles.error]}>
      <AppText
        role={isError ? 'alert' : 'status'}
        variant="captionMedium"
        color="onPrimary"
        style={styles.message}
      >
        {message}
      </AppText>
      {typeof changeId === 'number' && (
        <Touchable
          aria-label="Undo"
          onPress={() => undoToastChange(changeId)}
          style={styles.button}
        >
          <AppText variant="cardTitle" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label="Dismiss"
        onPress={() => dispatch(dismissToast())}
        style={styles.button}
      >
        <X size={18} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: () => <ToastCard /> };

/** Presents the store's toast notice. */
export function ToastHost() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(state => state.notices.toast);
  const reservedHeight = useAppSelector(state =>
    sumValues(Object.values(state.notices.reservedHeights)),
  );
  const bottomOffset = Math.max(reservedHeight, insets.bottom) + BOTTOM_MARGIN;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return undefined;
    }
    Toast.show({ onHide: () => dispatch(dismissToast()) });
    const timeout = setTimeout(() => dispatch(dismissToast()), VISIBILITY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  // Toast reads its offsets only when it is shown, so a frame moves it from screen to screen.
  return (
    <View style={[styles.frame, { bottom: bottomOffset }]}>
      <CompactText>
        <Toast
          config={TOAST_CONFIG}
          type="notice"
          position="bottom"
          autoHide={false}
          bottomOffset={0}
          keyboardOffset={-insets.bottom}
        />
      </CompactText>
    </View>
  );
}
