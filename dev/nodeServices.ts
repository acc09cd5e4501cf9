import { openServices } from '../src/services/runtime';
import { createStandInDevices } from '../test/standIns/devices';

/** Opens the real services in Node, on a scratch database with its own WebAssembly memory. */
export async function openScratchServices(now = Date.now()) {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const devices = createStandInDevices(await initializeSqlite(), now);
  return Object.assign(await openServices(devices), { devices });
}

export type ScratchServices = Awaited<ReturnType<typeof openScratchServices>>;
