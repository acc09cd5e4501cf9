import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTheme } from '../hooks/useTheme';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { layout } from './layout.styles';
import { useStyles } from './TextField.styles';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  valueText: string;
  onPress(): void;
  leading?: ReactNode;
  isLocked?: boolean;
}

/** Looks like a text field, and opens a picker or, if it is locked, the Paywall. */
export function SelectButton({ label, valueText, onPress, leading, isLocked }: SelectButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isLocked ? Lock : ChevronDown;
  return (
    <Touchable
      aria-label={`${label}, ${valueText}${isLocked ? ', requires Pro' : ''}`}
      onPress={() => onPress()}
      style={[styles.box, layout.row]}
    >
      <AdaptiveRow icon={leading} style={layout.fill}>
        <AppText variant="bodyStrong" color={isLocked ? 'muted' : 'text'} numberOfLines={2}>
          {valueText}
        </AppText>
      </AdaptiveRow>
      <Icon size={18} color={colors.muted} />
    </Touchable>
  );
}
