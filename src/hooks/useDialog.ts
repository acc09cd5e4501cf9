import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useServices';

export interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** Rendered at the root, outside the navigator. */
  content?: ReactNode;
  actions: DialogAction<Value>[];
  cancelLabel?: string;
}

/** Resolves to the chosen action's value, or to null if the dialog is cancelled. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

/** Each function in the set is called when a dialog is requested. */
export const DialogListenersContext = createContext<Set<() => void> | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
