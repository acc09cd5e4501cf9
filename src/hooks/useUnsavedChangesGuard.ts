import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from './useDialog';

/** Asks before a dirty form is left. Returns a function that closes the screen without asking. */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isClosing = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isClosing.current ||
      (await showDialog({
        title: 'Discard changes?',
        message: 'What you changed here hasn’t been saved.',
        actions: [{ label: 'Discard', value: true, variant: 'destructive' }],
        cancelLabel: 'Keep editing',
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isClosing.current = true;
    navigation.goBack();
  };
}
