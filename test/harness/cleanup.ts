const cleanups = [];

/** Registers a function to run after the current test. The last registered runs first. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
}
