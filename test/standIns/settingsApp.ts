import type { SettingsApp } from '../../src/types/settingsApp';

export function createRecordingSettingsApp(): SettingsApp & { openCount: number } {
  const settingsApp = {
    openCount: 0,
    async open() {
      settingsApp.openCount++;
    },
  };
  return settingsApp;
}
