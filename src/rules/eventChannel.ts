/** Passes events to one listener. While there is none, the latest event waits for the next. */
export function createEventChannel<Event>() {
  let listener: ((event: Event) => void) | null = null;
  let bufferedEvent: Event | null = null;

  function emitEvent(event: Event) {
    bufferedEvent = listener ? null : event;
    listener?.(event);
  }

  function subscribe(nextListener: (event: Event) => void) {
    listener = nextListener;
    if (bufferedEvent !== null) {
      emitEvent(bufferedEvent);
    }
    return () => {
      listener = null;
    };
  }

  return { emitEvent, subscribe };
}
