import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EntryDuration, EntryEarnings } from '../../components/EntryDuration';
import { HeaderPanel } from '../../components/Header';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { useTheme } from '../../hooks/useTheme';
import { formatStopwatch, formatTimeRelativeTo } from '../../rules/format';
import { continueLastEntry, pauseTimer, resumeTimer, stopTimer } from '../../services/timer';
import type { Entry } from '../../types/records';
import { LateStartSheet } from './LateStartSheet';
import { useStyles } from './RunningBar.styles';

interface RunningBarProps {
  entry: Entry;
  activityName: string;
  now: number;
}

export function RunningBar({ entry, activityName, now }: RunningBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const runAction = useAction();
  const currency = useEarningsCurrency();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPaused = entry.pauseStartedAt !== null;
  const rateCents = entry.rateCentsSnapshot;
  const hasEarnings = currency !== undefined && rateCents !== null;
  const PauseIcon = isPaused ? Play : Pause;
  const status = isPaused ? 'paused' : `since ${formatTimeRelativeTo(entry.start, now)}`;

  return (
    <HeaderPanel>
      <Touchable
        accessibilityHint="Offers an earlier start, or edits the entry"
        onPress={() => setIsSheetOpen(true)}
        style={[layout.fill, hasEarnings && styles.threeLines]}
      >
        <View style={styles.caption}>
          <AppText
            variant="captionMedium"
            color="onPrimary"
            numberOfLines={2}
            style={layout.shrink}
          >
            {activityName} · {status}
          </AppText>
          <View>
            <ChevronDown size={15} color={colors.onPrimary} />
          </View>
        </View>
        <AppText
          variant={hasEarnings ? 'title' : 'display'}
          color="onPrimary"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          <EntryDuration timing={entry} format={formatStopwatch} />
        </AppText>
        {hasEarnings && (
          <AppText variant="captionStrong" color="onPrimary" tabular>
            <EntryEarnings timing={entry} rateCents={rateCents} currency={currency} /> earned
          </AppText>
        )}
      </Touchable>
      <Touchable
        aria-label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => runAction(isPaused ? resumeTimer : pauseTimer)}
        style={styles.control}
      >
        <PauseIcon size={18} color={colors.onPrimary} fill={colors.onPrimary} />
      </Touchable>
      <Touchable
        aria-label="Stop"
        onPress={() => runAction(stopTimer, `Stopped ${activityName}`)}
        style={[styles.control, styles.mainControl]}
      >
        <Square size={17} color={colors.primary} fill={colors.primary} />
      </Touchable>
      {isSheetOpen && <LateStartSheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </HeaderPanel>
  );
}

export function ContinueBar({ activityName }: { activityName: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const runAction = useAction();
  return (
    <Touchable
      aria-label={`Continue last, ${activityName}`}
      onPress={() => runAction(continueLastEntry)}
    >
      <HeaderPanel>
        <IdleText caption={activityName} title="Continue last" />
        <View style={[styles.control, styles.mainControl]}>
          <Play size={18} color={colors.primary} fill={colors.primary} />
        </View>
      </HeaderPanel>
    </Touchable>
  );
}

export function IdleBar() {
  return (
    <HeaderPanel>
      <IdleText caption="No timer running" title="Tap an activity to start" />
    </HeaderPanel>
  );
}

function IdleText({ caption, title }: { caption: string; title: string }) {
  return (
    <View style={useStyles().idleText}>
      <AppText variant="captionMedium" color="onPrimary" numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="heading" color="onPrimary">
        {title}
      </AppText>
    </View>
  );
}
