export function createExtensionsStandIns(_clock: { getTime(): number }) {
  return { backgroundTasks: { runTask: <Result>(task: () => Promise<Result>) => task() } };
}
