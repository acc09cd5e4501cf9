import { useCallback, useEffect, useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDialog, type DialogAction, type DialogRequest } from '../../hooks/useDialog';
import { useServices } from '../../hooks/useServices';
import { getDuration } from '../../rules/entryTiming';
import { formatDuration, formatTimeRange, formatTimeRelativeTo } from '../../rules/format';
import { planStop } from '../../rules/longEntries';
import {
  acceptLongEntry,
  endEntryAt,
  findForgottenTimer,
  type LongEntry,
} from '../../services/repair/longEntries';
import { InstantSheet, type InstantPreview } from './InstantSheet';

type StopChoice = 'usualLength' | 'chosenTime';

function buildDialog(
  { entry, activityName, durationMs, suggestion }: LongEntry,
  now: number,
): DialogRequest<StopChoice> {
  const sentences = [
    `${activityName} has run for ${formatDuration(durationMs)}, since ${formatTimeRelativeTo(entry.start, now)}.`,
  ];
  const actions: DialogAction<StopChoice>[] = [];
  if (suggestion.isUsual) {
    sentences.push(`It usually lasts ${formatDuration(suggestion.durationMs)}.`);
    actions.push({
      label: `Stop after ${formatDuration(suggestion.durationMs)}`,
      value: 'usualLength',
    });
  }
  actions.push({
    label: 'Choose when it ended',
    value: 'chosenTime',
    variant: suggestion.isUsual ? 'secondary' : 'primary',
  });
  return {
    title: 'Forgot to stop?',
    message: sentences.join(' '),
    actions,
    cancelLabel: 'Keep it running',
  };
}

function StopTimeSheet({ timer, onClose }: { timer: LongEntry; onClose(): void }) {
  const runAction = useAction();
  const { entry, activityName, suggestion } = timer;

  function previewEnd(end: number, now: number): InstantPreview {
    const plan = planStop(entry, end, now);
    if ('error' in plan) {
      return plan;
    }
    const duration = formatDuration(getDuration(plan.timing, now));
    return { effect: `Keeps ${duration}: ${formatTimeRange(plan.timing)}` };
  }

  return (
    <InstantSheet
      title={`Stop ${activityName}`}
      fieldLabel="End"
      confirmLabel="Stop at this time"
      initialInstant={suggestion.end}
      previewInstant={previewEnd}
      onConfirm={end =>
        runAction(services => endEntryAt(services, entry, end), `Stopped ${activityName}`)
      }
      onClose={onClose}
    />
  );
}

/** On launch and on each return to the foreground, asks about a timer that has run too long. */
export function ForgottenTimerPrompt() {
  const services = useServices();
  const showDialog = useDialog();
  const runAction = useAction();
  const [sheetTimer, setSheetTimer] = useState<LongEntry | null>(null);
  const isPrompting = useRef(false);

  const promptIfForgotten = useCallback(async () => {
    // The visible screen reports a failed read, and the next foregrounding retries this one.
    const timer = await findForgottenTimer(services).catch(() => null);
    if (!timer || isPrompting.current) {
      return;
    }
    isPrompting.current = true;
    const choice = await showDialog(buildDialog(timer, services.devices.clock.getTime()));
    if (choice === 'chosenTime') {
      setSheetTimer(timer);
      return;
    }
    const { entry, activityName, suggestion } = timer;
    await (choice === 'usualLength'
      ? runAction(() => endEntryAt(services, entry, suggestion.end), `Stopped ${activityName}`)
      : runAction(() => acceptLongEntry(services, entry.id), `${activityName} keeps running`));
    isPrompting.current = false;
  }, [services, showDialog, runAction]);

  useEffect(() => {
    promptIfForgotten();
    return services.database.subscribe(cause => {
      if (cause === 'foreground') {
        promptIfForgotten();
      }
    });
  }, [services, promptIfForgotten]);

  function closeSheet() {
    isPrompting.current = false;
    setSheetTimer(null);
  }

  return sheetTimer && <StopTimeSheet timer={sheetTimer} onClose={closeSheet} />;
}
