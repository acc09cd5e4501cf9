import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout.styles';

interface FormFieldProps {
  label: string;
  /** Shown at the end of the label row. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="captionMedium" color="error">
      {message}
    </AppText>
  ) : null;
}

export function FormField({ label, accessory, hint, error, children }: FormFieldProps) {
  return (
    <Card>
      <View style={layout.row}>
        <AppText variant="label" color="muted" style={layout.fill}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}
