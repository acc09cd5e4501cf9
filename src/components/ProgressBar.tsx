import { View } from 'react-native';
import { useStyles } from './ProgressBar.styles';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%` },
          color !== undefined && { backgroundColor: color },
        ]}
      />
    </View>
  );
}
