import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Card } from './Card';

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
      <AdaptiveRow trailing={accessory}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      </AdaptiveRow>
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
