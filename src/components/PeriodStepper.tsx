import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { useStyles } from './PeriodStepper.styles';
import { Touchable } from './Touchable';

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  /** Names the buttons: "Previous day" and "Next day". */
  unitName: string;
  onStep(direction: -1 | 1): void;
  canStepBack?: boolean;
  canStepForward?: boolean;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  /** Omits the card that overlaps the header. */
  isInline?: boolean;
}

export function PeriodStepper({
  title,
  subtitle,
  unitName,
  onStep,
  canStepBack = true,
  canStepForward = true,
  titleAction,
  isInline,
}: PeriodStepperProps) {
  const styles = useStyles();
  const titles = (
    <>
      <AppText variant="subheading" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          color="muted"
          centered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[styles.row, !isInline && styles.overlapping]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        disabled={!canStepBack}
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <Touchable
          aria-label={[title, subtitle, titleAction.label].filter(Boolean).join(', ')}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View accessible style={styles.titles}>
          {titles}
        </View>
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unitName}`}
        disabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
