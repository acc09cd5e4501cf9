import { useTrackLink } from '../../hooks/startup/useTrackLink';
import { WidgetScreen } from '../../screens/Widget/WidgetScreen';
import { Stack } from '../stack';

export const extensionsScreens = <Stack.Screen name="Widget" component={WidgetScreen} />;

/** Rendered once inside the navigation container. Calls this feature's start-up hooks. */
export function ExtensionsStartup() {
  useTrackLink();
  return null;
}
