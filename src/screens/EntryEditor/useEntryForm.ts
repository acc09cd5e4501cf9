import { useState } from 'react';
import { useAction, useErrorReporter } from '../../hooks/useAction';
import { useDialog, type DialogAction } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { addDays, countDaysBetween } from '../../rules/calendar';
import { getChangedFields } from '../../rules/collections';
import { getDraftTiming, validateEntryDraft, type EntryDraft } from '../../rules/entryDraft';
import { getEndForDuration } from '../../rules/entryTiming';
import {
  deleteEntries,
  editEntry,
  logEntry,
  previewOverlaps,
  type EntryEditorState,
  type OverlapResolution,
} from '../../services/entries';
import { buildOverlapDialog } from './overlapDialog';

/** Holds the user's changes on top of the stored entry, which may itself change meanwhile. */
export function useEntryForm({ catalog, entry, draft: storedDraft }: EntryEditorState) {
  const services = useServices();
  const runAction = useAction();
  const reportError = useErrorReporter();
  const showDialog = useDialog();
  const [initialDraft] = useState(storedDraft);
  const [edits, setEdits] = useState<Partial<EntryDraft>>({});
  const [isDurationInvalid, setIsDurationInvalid] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);

  const baseDraft = entry ? storedDraft : initialDraft;
  const draft = { ...baseDraft, ...edits };
  const changes = getChangedFields(baseDraft, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const closeScreen = useUnsavedChangesGuard(hasChanges);
  const validateDraft = () => validateEntryDraft(draft, entry, services.devices.clock.getTime());
  const errors = validateDraft();

  function updateDraft(fields: Partial<EntryDraft>) {
    setEdits(previous => ({ ...previous, ...fields }));
  }

  /** A new entry's end follows its start to another date. */
  function setStart(start: number) {
    updateDraft({ start });
    if (!entry && draft.end !== null) {
      updateDraft({ end: addDays(draft.end, countDaysBetween(draft.start, start)) });
    }
    setIsDurationInvalid(false);
  }

  function setEnd(end: number) {
    updateDraft({ end });
    setIsDurationInvalid(false);
  }

  function setDuration(durationMs: number | null) {
    if (durationMs === null) {
      setIsDurationInvalid(true);
    } else {
      setEnd(getEndForDuration(draft.start, entry?.pauses ?? [], durationMs));
    }
  }

  async function chooseResolution(): Promise<OverlapResolution | null> {
    if (entry && changes.start === undefined && changes.end === undefined) {
      return 'allow';
    }
    const preview = await previewOverlaps(services, draft, entry);
    return preview.overlaps.length === 0
      ? 'allow'
      : showDialog(buildOverlapDialog(preview, catalog, draft.start));
  }

  /** Resolves to true without asking if the entry is not billed. */
  async function confirmIfBilled(action: Omit<DialogAction<boolean>, 'value'>): Promise<boolean> {
    if (!entry || entry.invoiceId === null) {
      return true;
    }
    const isConfirmed = await showDialog({
      title: 'This entry has been billed',
      message:
        'Its invoice stays as it was issued. To bill different time, void the invoice and make a new one.',
      actions: [{ ...action, value: true }],
    });
    return isConfirmed ?? false;
  }

  /** Resolves to false if the draft is invalid. */
  async function saveDraft(): Promise<boolean> {
    setSubmitCount(submitCount + 1);
    if (isDurationInvalid || Object.keys(validateDraft()).length > 0) {
      return false;
    }
    if (hasChanges && !(await confirmIfBilled({ label: 'Save anyway' }))) {
      return true;
    }
    setIsSaving(true);
    const resolution = await chooseResolution().catch(reportError);
    const outcome =
      resolution &&
      (await (entry
        ? runAction(() => editEntry(services, entry.id, changes, resolution), 'Entry saved')
        : runAction(() => logEntry(services, draft, resolution), 'Time logged')));
    if (outcome) {
      closeScreen();
    } else {
      setIsSaving(false);
    }
    return true;
  }

  async function deleteEntry(entryId: string) {
    const isConfirmed = await confirmIfBilled({ label: 'Delete anyway', variant: 'destructive' });
    if (
      isConfirmed &&
      (await runAction(() => deleteEntries(services, [entryId]), 'Entry deleted'))
    ) {
      closeScreen();
    }
  }

  return {
    draft,
    timing: getDraftTiming(draft, entry),
    errors: {
      ...errors,
      activityId: submitCount > 0 ? errors.activityId : undefined,
      duration: isDurationInvalid ? 'Enter a duration such as 1:30 or 45m.' : undefined,
    },
    isSaving,
    hasChanges,
    closeScreen,
    updateDraft,
    setStart,
    setEnd,
    setDuration,
    saveDraft,
    deleteEntry,
  };
}
