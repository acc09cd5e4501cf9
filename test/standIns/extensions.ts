import type { Database } from '../../src/db/database';
import { callProcedure } from '../../src/db/repositories/procedures';
import type { Session } from '../../src/db/session';
import { insertLoggedEntry } from '../../src/services/entries';
import { createId } from '../../src/services/ids';
import { getZonedTime, stopRunningEntry } from '../../src/services/timer';
import type { Extensions, ExtensionsEvent } from '../../src/types/extensions';

export type ExternalCommand =
  | { action: 'start'; activityId: string }
  | { action: 'log'; activityId: string; durationMs: number }
  | { action: 'pause' | 'stop' };

export interface ExtensionsStandIn extends Extensions {
  refreshCount: number;
  emitEvent(event: ExtensionsEvent): void;
  /** Writes as Swift does: through the timer SQL, outside the write path, followed by an event. */
  runExternalCommand(database: Database, command: ExternalCommand): Promise<void>;
}

async function runCommand(session: Session, now: number, command: ExternalCommand) {
  switch (command.action) {
    case 'start':
      return callProcedure(session, 'timer_start', {
        ...getZonedTime(now),
        entry_id: createId(),
        activity_id: command.activityId,
      });
    case 'pause':
      return callProcedure(session, 'timer_pause', { now });
    case 'stop':
      return stopRunningEntry(session, now);
    case 'log':
      return insertLoggedEntry(session, now, {
        activityId: command.activityId,
        start: now - command.durationMs,
        end: now,
        note: '',
        source: 'manual',
        externalId: null,
      });
  }
}

export function createExtensionsStandIn(): ExtensionsStandIn {
  const listeners = new Set<(event: ExtensionsEvent) => void>();
  const extensions: ExtensionsStandIn = {
    refreshCount: 0,
    async refresh() {
      extensions.refreshCount++;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(event) {
      listeners.forEach(listener => listener(event));
    },
    async runExternalCommand(database, command) {
      await database.writeUntracked((session, now) => runCommand(session, now, command));
      extensions.emitEvent('externalWrite');
    },
  };
  return extensions;
}
