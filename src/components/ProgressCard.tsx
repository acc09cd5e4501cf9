import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { styles } from './ProgressCard.styles';

interface ProgressCardProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  fraction: number;
  children?: ReactNode;
}

/** Shows the progress of a task that occupies its screen, such as an import. */
export function ProgressCard({ fraction, children, ...cardProps }: ProgressCardProps) {
  return (
    <EmptyState {...cardProps}>
      <View style={styles.progress}>
        <ProgressBar label={cardProps.title} fraction={fraction} />
        <AppText aria-hidden variant="captionStrong" color="muted" tabular centered>
          {Math.round(fraction * 100)}%
        </AppText>
        {children}
      </View>
    </EmptyState>
  );
}
