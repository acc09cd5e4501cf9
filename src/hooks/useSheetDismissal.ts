import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { DialogListenersContext } from './useDialog';

/**
 * Calls `closeSheet` when a dialog opens or the sheet's screen is left. A notification, a link or
 * foregrounding can cause either, and the sheet's Modal would stay on top of the result.
 */
export function useSheetDismissal(closeSheet: () => void) {
  const navigation = useContext(NavigationContext);
  const dialogListeners = useContext(DialogListenersContext);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation, closeSheet]);

  useEffect(() => {
    dialogListeners?.add(closeSheet);
    return () => {
      dialogListeners?.delete(closeSheet);
    };
  }, [dialogListeners, closeSheet]);
}
