// The entry of Debug builds: the real devices, plus the local Billing and its dev menu switches.
import { AppRegistry, DevSettings } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createApp } from '../../App';
import { name as appName } from '../../app.json';
import { iphoneDevices } from '../../src/device';
import { BILLING_MODES, createLocalBilling } from '../localBilling';
import { overrideEntitlement, PRO_SWITCHES } from '../proSwitches';

const billing = createLocalBilling(iphoneDevices);
const { App, runtime } = createApp({ ...iphoneDevices, billing }, initialWindowMetrics);

for (const { label, entitlement } of PRO_SWITCHES) {
  DevSettings.addMenuItem(label, () => {
    const state = runtime.getState();
    if (state.status === 'ready') {
      overrideEntitlement(state.services, billing, entitlement);
    }
  });
}

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing: ${mode}`, () => {
    billing.mode = mode;
  });
}

AppRegistry.registerComponent(appName, () => App);
