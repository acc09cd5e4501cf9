import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTheme } from '../hooks/useTheme';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { layout } from './layout.styles';
import { styles } from './OptionRow.styles';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
}

export function OptionRow({ label, isSelected, onPress, role = 'radio', leading }: OptionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
    >
      <AdaptiveRow icon={leading} style={layout.fill}>
        <AppText variant="bodyStrong" color={isSelected ? 'link' : 'text'}>
          {label}
        </AppText>
      </AdaptiveRow>
      {isSelected && <Check size={20} color={colors.link} />}
    </Touchable>
  );
}
