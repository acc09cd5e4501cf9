import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  DialogContext,
  DialogListenersContext,
  type DialogRequest,
  type ShowDialog,
} from '../hooks/useDialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { useStyles } from './DialogProvider.styles';
import { layout } from './layout.styles';

/** A title can hold an activity's name, whose words must fit the card's width. */
const MAX_TITLE_FONT_SCALE = 1.6;

interface PendingDialog extends DialogRequest<unknown> {
  resolve(value: unknown): void;
}

/** Shows dialogs one at a time. They are plain views, since iOS drops a Modal during a transition. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const [listeners] = useState(() => new Set<() => void>());
  const [dialog] = queue;
  useAnnouncement(dialog?.title);

  const showDialog = useCallback<ShowDialog>(
    request => {
      Keyboard.dismiss();
      listeners.forEach(listener => listener());
      return new Promise(resolve => setQueue(pending => [...pending, { ...request, resolve }]));
    },
    [listeners],
  );

  function closeDialog(value: unknown) {
    setQueue(pending => pending.filter(other => other !== dialog));
    dialog?.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={dialog !== undefined} collapsable={false} style={layout.fill}>
        <DialogListenersContext value={listeners}>{children}</DialogListenersContext>
      </View>
      {dialog && (
        <View
          role="alertdialog"
          accessibilityViewIsModal
          aria-label={dialog.title}
          onAccessibilityEscape={() => closeDialog(null)}
          style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.card}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              >
                {dialog.title}
              </AppText>
              {dialog.message !== undefined && <AppText color="muted">{dialog.message}</AppText>}
              {dialog.content}
              <View style={styles.actions}>
                {dialog.actions.map(({ label, value, variant }) => (
                  <Button
                    key={label}
                    label={label}
                    variant={variant}
                    onPress={() => closeDialog(value)}
                  />
                ))}
                <Button
                  label={dialog.cancelLabel ?? 'Cancel'}
                  variant="link"
                  onPress={() => closeDialog(null)}
                />
              </View>
            </ScrollView>
          </View>
        </View>
      )}
    </DialogContext>
  );
}
