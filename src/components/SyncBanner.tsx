import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { PAUSE_MESSAGES } from '../constants/syncMessages';
import { useTheme } from '../hooks/useTheme';
import { useAppSelector } from '../redux/store';
import { formatCount } from '../rules/text';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { layout } from './layout.styles';
import { styles } from './SyncBanner.styles';

interface BannerLineProps {
  icon: LucideIcon;
  text: string;
  color?: 'muted' | 'warning';
}

function BannerLine({ icon: Icon, text, color = 'muted' }: BannerLineProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.banner}>
      <Icon size={13} color={colors[color]} />
      <AppText
        variant="footnote"
        color={color}
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layout.shrink}
      >
        {text}
      </AppText>
    </View>
  );
}

/** A line above the tabs, shown while sync is paused or the history is still arriving. */
export function SyncBanner() {
  const { pauseReason, progress } = useAppSelector(state => state.sync);
  if (progress?.direction === 'download') {
    const text = `Downloading from iCloud · ${formatCount(progress.recordCount, 'change')}`;
    return <BannerLine icon={CloudDownload} text={text} />;
  }
  if (pauseReason === null) {
    return null;
  }
  const { summary, consentLabel } = PAUSE_MESSAGES[pauseReason];
  return (
    <BannerLine
      icon={CloudOff}
      text={`Sync paused · ${summary}`}
      color={consentLabel ? 'warning' : 'muted'}
    />
  );
}
