import { Linking } from 'react-native';
import type { SettingsApp } from '../types/settingsApp';

export const settingsApp: SettingsApp = { open: () => Linking.openSettings() };
