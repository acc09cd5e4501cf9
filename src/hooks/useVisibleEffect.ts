import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/**
 * Runs the memoized `effect` while the enclosing screen is focused. Unlike `useFocusEffect`, it
 * also works outside a screen, where it always runs.
 */
export function useVisibleEffect(effect: () => (() => void) | undefined) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    let activeRun: { cleanUp: (() => void) | undefined } | null = null;
    function startEffect() {
      activeRun ??= { cleanUp: effect() };
    }
    function stopEffect() {
      activeRun?.cleanUp?.();
      activeRun = null;
    }

    if (navigation?.isFocused() ?? true) {
      startEffect();
    }
    const removeFocusListener = navigation?.addListener('focus', startEffect);
    const removeBlurListener = navigation?.addListener('blur', stopEffect);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      stopEffect();
    };
  }, [navigation, effect]);
}
