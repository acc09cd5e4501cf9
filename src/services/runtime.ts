import { DATABASE_FILE_NAME } from '../constants/database';
import { openDatabase } from '../db/database';
import { NewerSchemaError } from '../db/migrate';
import { getRootMessage } from '../rules/errors';
import { setLocalePreferences } from '../rules/locale';
import { createTaskQueue } from '../rules/taskQueue';
import type { Devices } from '../types/devices';
import { createServices, type Services } from './context';
import { startWorkers } from './workers';

export interface StartupFailure {
  status: 'failed';
  reason: 'newerVersion' | 'unreadable';
  detail: string;
}

export type RuntimeState =
  { status: 'closed' } | { status: 'ready'; services: Services } | StartupFailure;

/** Owns the database and the workers. It needs no UI, because a background launch renders none. */
export interface Runtime {
  getState(): RuntimeState;
  subscribe(listener: () => void): () => void;
  /** Opens the database and starts the workers. A failure is reported through the state. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function openServices(devices: Devices): Promise<Services> {
  return createServices(await openDatabase(DATABASE_FILE_NAME, devices), devices);
}

export function createRuntime(devices: Devices): Runtime {
  setLocalePreferences(devices.localePreferences);
  const listeners = new Set<() => void>();
  const enqueueTask = createTaskQueue();
  let state: RuntimeState = { status: 'closed' };
  let stopWorkers: (() => void) | undefined;

  function setState(nextState: RuntimeState) {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function startRuntime() {
    if (state.status === 'ready') {
      return;
    }
    try {
      const services = await openServices(devices);
      stopWorkers = startWorkers(services);
      setState({ status: 'ready', services });
    } catch (error) {
      const reason = error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable';
      setState({ status: 'failed', reason, detail: getRootMessage(error) });
    }
  }

  async function stopRuntime() {
    if (state.status === 'ready') {
      const { database } = state.services;
      stopWorkers?.();
      setState({ status: 'closed' });
      await database.close();
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start: () => enqueueTask(startRuntime),
    stop: () => enqueueTask(stopRuntime),
  };
}
