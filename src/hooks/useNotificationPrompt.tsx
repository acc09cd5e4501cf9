import BellRing from 'lucide-react-native/icons/bell-ring';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { IconSquare } from '../components/ActivityIcon';
import { AppText } from '../components/AppText';
import { layout } from '../components/layout.styles';
import { UserError } from '../rules/errors';
import {
  loadNotificationPermission,
  promptForNotificationAccess,
} from '../services/notifications/permission';
import { useErrorReporter } from './useAction';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

const USES = [
  { icon: Target, text: 'One nudge when you pass a limit or are short of a target' },
  { icon: BellRing, text: 'The reminders that you set' },
  { icon: Timer, text: 'A timer that you forgot to stop' },
];

/** Returns a function that explains notifications and asks for them, unless the user has decided. */
export function useNotificationPrompt(): () => Promise<void> {
  const services = useServices();
  const showDialog = useDialog();
  const reportError = useErrorReporter();

  async function promptForPermission() {
    if ((await loadNotificationPermission(services)) !== 'undetermined') {
      return;
    }
    const shouldRequest = await showDialog({
      title: 'Turn on notifications?',
      message: 'Daystripe sends only these, even when it’s closed:',
      content: USES.map(({ icon, text }) => (
        <View key={text} style={layout.row}>
          <IconSquare icon={icon} size={40} />
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      )),
      actions: [{ label: 'Continue', value: true }],
      cancelLabel: 'Not now',
    });
    if (shouldRequest) {
      await promptForNotificationAccess(services);
    }
  }

  return () =>
    promptForPermission().catch(() =>
      reportError(new UserError('Couldn’t turn on notifications. Try again in Settings.')),
    );
}
