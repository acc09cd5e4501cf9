import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconSquare } from './ActivityIcon';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { styles } from './EmptyState.styles';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A card for an empty list, a failure or the explanation before a permission prompt. */
export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconSquare icon={icon} size={72} />
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="muted" centered>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Card>
  );
}
