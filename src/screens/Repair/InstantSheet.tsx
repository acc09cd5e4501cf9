import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import { InstantField } from '../EntryEditor/TimeFields';

export interface InstantPreview {
  /** What confirming would do. */
  effect?: string;
  /** Why the instant cannot be confirmed. */
  error?: string;
}

interface InstantSheetProps {
  title: string;
  fieldLabel: string;
  confirmLabel: string;
  initialInstant: number;
  previewInstant(instant: number, now: number): InstantPreview;
  onConfirm(instant: number): void;
  onClose(): void;
}

/** Asks for a date and time, and shows their effect before they are confirmed. */
export function InstantSheet({
  title,
  fieldLabel,
  confirmLabel,
  initialInstant,
  previewInstant,
  onConfirm,
  onClose,
}: InstantSheetProps) {
  const [instant, setInstant] = useState(initialInstant);
  const { effect, error } = previewInstant(instant, useNow(null));

  function confirmInstant() {
    onClose();
    onConfirm(instant);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <InstantField label={fieldLabel} value={instant} onChange={setInstant} error={error} />
      {effect !== undefined && (
        <AppText color="muted" centered>
          {effect}
        </AppText>
      )}
      <Button label={confirmLabel} disabled={error !== undefined} onPress={confirmInstant} />
    </Sheet>
  );
}
