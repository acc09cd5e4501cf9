import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { createApp } from '../../App';
import { toDateKey } from '../../src/rules/calendar';
import { registerCleanup } from './cleanup';
import { PlaceMap, Slider } from './placeViews';
import { createTestDevices } from './services';
import { parseTime } from './time';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 375, height: 812 },
  insets: { top: 50, bottom: 34, left: 0, right: 0 },
};

/** The longest chain of render, effect and query rounds that one user action causes. */
const FLUSH_ROUND_COUNT = 4;

function DateTimePicker({ label, ...pickerProps }) {
  return <View aria-label={label} {...pickerProps} />;
}

/** Runs `action`, then lets the queries and renders that it causes complete. */
export async function runAndFlush(action) {
  let result;
  await act(async () => {
    result = await action();
  });
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
  return result;
}

/** Renders the whole app on real SQLite, with fake timers and a manual clock. */
export async function launchApp(devices = createTestDevices()) {
  // React's `act` schedules its own work with the immediate timers.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const { App, runtime } = createApp(
    { ...devices, PlaceMap, Slider, DateTimePicker },
    SAFE_AREA_METRICS,
  );
  const { unmount } = render(<App />);
  await runAndFlush(runtime.start);
  registerCleanup(() => act(runtime.stop));

  return {
    devices,
    get services() {
      return runtime.getState().services;
    },
    /** Moves the clock, and fires the timers of up to the first 61 seconds. */
    advanceTime: durationMs =>
      runAndFlush(() => {
        devices.clock.advanceTime(durationMs);
        return jest.advanceTimersByTimeAsync(Math.min(durationMs, 61_000));
      }),
    setAppState: appState =>
      runAndFlush(() => appStateListeners.forEach(listener => listener(appState))),
    /** Quits the app. Passing `devices` to `launchApp` then relaunches it on the same data. */
    async terminate() {
      unmount();
      await runtime.stop();
    },
  };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function pressControl(role, name) {
  return runAndFlush(() => {
    // The handler's promise is not awaited, because it may be waiting for a dialog.
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return runAndFlush(() => fireEvent.press(screen.getByLabelText(new RegExp(`^${name}, tab`))));
}

export function typeText(label, text) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Picks "HH:mm" in the time picker `label`, keeping its date. */
export function pickTime(label, time) {
  const { value, onChange } = screen.getByLabelText(label).props;
  return runAndFlush(() => onChange(parseTime(`${toDateKey(value)} ${time}`)));
}

/** Picks "YYYY-MM-DD" in the date picker `label`, keeping its time of day. */
export function pickDate(label, dateKey) {
  const { value, onChange } = screen.getByLabelText(label).props;
  return runAndFlush(() =>
    onChange(parseTime(`${dateKey} ${new Date(value).toTimeString().slice(0, 8)}`)),
  );
}

export function setSwitch(label, value) {
  return runAndFlush(() => {
    fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', value);
  });
}

// The "Continue last" bar also shows the name, so tiles are identified by their hint.
export function getTile(name) {
  return screen.getAllByHintText(/the timer$/).find(tile => within(tile).queryByText(name));
}

export function pressTile(name) {
  return runAndFlush(() => fireEvent.press(getTile(name)));
}
