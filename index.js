import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createApp } from './App';
import { name as appName } from './app.json';
import { iphoneDevices } from './src/device';

const { App } = createApp(iphoneDevices, initialWindowMetrics);

AppRegistry.registerComponent(appName, () => App);
