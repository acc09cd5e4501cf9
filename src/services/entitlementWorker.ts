import { isSameEntitlement } from '../rules/pro';
import { ENTITLEMENT } from '../rules/settings';
import { createAlarm } from './alarm';
import type { Services } from './context';
import { saveEntitlement } from './entitlement';
import { loadSetting } from './settings';

async function refreshEntitlement(services: Services) {
  const { billing } = services.devices;
  if (!billing) {
    return;
  }
  const storedBefore = await loadSetting(services, ENTITLEMENT);
  const reported = await billing.currentEntitlement();
  const stored = await loadSetting(services, ENTITLEMENT);
  // A purchase that completed in the meantime is newer than `reported`.
  if (isSameEntitlement(stored, storedBefore) && !isSameEntitlement(stored, reported)) {
    await saveEntitlement(services, reported);
  }
}

/** Refreshes the entitlement at launch, on foreground and at its expiry, which it also announces. */
export function startEntitlementWorker(services: Services): () => void {
  const { database, devices } = services;
  let isStopped = false;

  function requestRefresh() {
    // If Billing fails, the stored entitlement stays valid until its expiry.
    refreshEntitlement(services).catch(() => undefined);
  }

  const expiryAlarm = createAlarm(devices.clock, () => {
    database.announceChange('environment');
    requestRefresh();
  });

  async function updateExpiryAlarm() {
    const entitlement = await loadSetting(services, ENTITLEMENT).catch(() => null);
    const expiresAt = entitlement?.expiresAt ? Date.parse(entitlement.expiresAt) : 0;
    if (!isStopped && expiresAt > devices.clock.getTime()) {
      expiryAlarm.setTime(expiresAt);
    }
  }

  const unsubscribe = database.subscribe(cause => {
    if (cause === 'foreground') {
      requestRefresh();
    }
    if (cause === 'foreground' || cause === 'environment') {
      updateExpiryAlarm();
    }
  });
  requestRefresh();
  updateExpiryAlarm();

  return () => {
    isStopped = true;
    unsubscribe();
    expiryAlarm.setTime(null);
  };
}
