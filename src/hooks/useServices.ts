import { createContext, useContext, type Context } from 'react';
import type { Services } from '../services/context';
import type { Devices, DeviceViews } from '../types/devices';

export const ServicesContext = createContext<Services | null>(null);
export const DevicesContext = createContext<(Devices & DeviceViews) | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** Unlike `useServices`, this also works while the database is not open. */
export function useDevices(): Devices & DeviceViews {
  return useRequiredContext(DevicesContext, 'DevicesContext');
}
