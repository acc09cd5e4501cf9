import { MINUTE_MS } from '../../constants/time';
import { createAlarm } from '../alarm';
import type { Services } from '../context';
import { replanNotifications } from './replan';

/** Lets the screen reload and redraw first, and merges a burst of changes into one replan. */
export const REPLAN_DELAY_MS = 200;
const RETRY_DELAY_MS = MINUTE_MS;

/** Replans at launch, after every announced change and when a notification is due. */
export function startNotificationWorker(services: Services): () => void {
  const { clock, backgroundTasks } = services.devices;
  const alarm = createAlarm(clock, requestReplan);
  let isRequested = false;
  let isRunning = false;
  let isStopped = false;

  async function runReplan() {
    await new Promise<void>(resolve => setTimeout(resolve, REPLAN_DELAY_MS));
    isRequested = false;
    if (!isStopped) {
      const nextTime = await replanNotifications(services).catch(
        () => clock.getTime() + RETRY_DELAY_MS,
      );
      alarm.setTime(isStopped ? null : nextTime);
    }
  }

  function requestReplan() {
    isRequested = true;
    if (!isRunning) {
      isRunning = true;
      backgroundTasks.runTask(async () => {
        while (isRequested) {
          await runReplan();
        }
        isRunning = false;
      });
    }
  }

  const unsubscribe = services.database.subscribe(requestReplan);
  requestReplan();

  return () => {
    isStopped = true;
    unsubscribe();
    alarm.setTime(null);
  };
}
