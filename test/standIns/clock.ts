/** A clock that moves only when it is told to. */
export function createManualClock(initialTime: number) {
  let time = initialTime;
  return {
    getTime: () => time,
    setTime(nextTime: number) {
      time = nextTime;
    },
    advanceTime(durationMs: number) {
      time += durationMs;
    },
  };
}
