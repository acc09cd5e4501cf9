import Database from 'lucide-react-native/icons/database';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/MessageScreen';
import type { Runtime, StartupFailure } from '../../services/runtime';
import { RecoveryOptions } from './RecoveryOptions';
import { useStyles } from './StartupScreen.styles';

const EXPLANATIONS = {
  newerVersion: {
    title: 'Update Daystripe',
    hint: 'Your data was saved by a newer version of the app. It hasn’t been touched, and will open once you update.',
  },
  unreadable: {
    title: 'Your data couldn’t be opened',
    hint: 'Nothing has been changed or deleted. Check that your iPhone has free storage, then try again. If that doesn’t help, restore a copy below.',
  },
};

export function StartupScreen({
  failure,
  runtime,
}: {
  failure: StartupFailure | null;
  runtime: Runtime;
}) {
  const styles = useStyles();
  if (!failure) {
    return <View style={styles.opening} />;
  }
  return (
    <MessageScreen>
      <EmptyState
        icon={Database}
        {...EXPLANATIONS[failure.reason]}
        action={{ label: 'Try again', onPress: runtime.start }}
      >
        <AppText variant="footnote" color="muted" centered selectable>
          {failure.detail}
        </AppText>
      </EmptyState>
      {failure.reason === 'unreadable' && <RecoveryOptions onRecovered={runtime.start} />}
    </MessageScreen>
  );
}
