import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { PAUSE_MESSAGES } from '../constants/syncMessages';
import { useTheme } from '../hooks/useTheme';
import { useAppSelector } from '../redux/store';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { layout } from './layout.styles';
import { styles } from './SyncBanner.styles';

/** A line above the tabs, shown while sync is paused. */
export function SyncBanner() {
  const { colors } = useTheme();
  const pauseReason = useAppSelector(state => state.sync.pauseReason);
  if (pauseReason === null) {
    return null;
  }
  const { summary, consentLabel } = PAUSE_MESSAGES[pauseReason];
  const color = consentLabel ? 'warning' : 'muted';
  return (
    <View style={styles.banner}>
      <CloudOff size={13} color={colors[color]} />
      <AppText
        variant="footnote"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layout.shrink}
      >
        Sync paused · {summary}
      </AppText>
    </View>
  );
}
