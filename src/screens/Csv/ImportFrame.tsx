import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ImportSummary } from '../../services/csv/importCsv';
import { EntryFigures } from './EntryFigures';
import { styles } from './ImportFrame.styles';

export interface TaskStatus {
  isBusy?: boolean;
  errorMessage?: string;
}

interface ImportFrameProps extends TaskStatus {
  action?: ButtonProps;
  /** Shown above `action`. */
  secondaryButton?: ReactNode;
  summary?: ImportSummary;
  children: ReactNode;
}

/** The frame of every import step. An error is shown beside the action, so it is always in view. */
export function ImportFrame({
  action,
  secondaryButton,
  summary,
  isBusy,
  errorMessage,
  children,
}: ImportFrameProps) {
  return (
    <StackScreen
      title="Import CSV"
      headerContent={summary && <EntryFigures summary={summary} />}
      footer={
        (action || errorMessage) && (
          <>
            {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
            {secondaryButton}
            {action && <Button {...action} isBusy={isBusy} />}
          </>
        )
      }
    >
      {children}
    </StackScreen>
  );
}

/** Steps replace each other without navigation, so VoiceOver is told the new title. */
export function StepHeading({ title, hint }: { title: string; hint: string }) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="muted">{hint}</AppText>
    </View>
  );
}
