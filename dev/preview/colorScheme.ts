import { Appearance } from 'react-native';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function applyColorScheme({ matches }: { matches: boolean }) {
  Appearance.setColorScheme(matches ? 'dark' : 'light');
}

/**
 * Chromium can drop a media query's `change` event if `matches` is read just before it, and
 * react-native-web reads its own query on every render. A separate query misses no change.
 */
export function followColorScheme() {
  applyColorScheme(darkSchemeQuery);
  darkSchemeQuery.addEventListener('change', applyColorScheme);
}
