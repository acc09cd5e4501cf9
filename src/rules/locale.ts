// Hermes builds its default locale from an identifier alone. That drops the 24-Hour Time switch
// and a region that differs from the language's, so every formatter is created here.
import type { LocalePreferences } from '../types/devices';

let preferences: LocalePreferences | undefined;
let countFormat: Intl.NumberFormat | undefined;

/** Call this before anything is formatted, because callers cache their formatters. */
export function setLocalePreferences(value: LocalePreferences | undefined) {
  preferences = value;
  countFormat = undefined;
}

/** Returns a BCP 47 tag. */
export function getLocale(): string {
  return preferences?.locale ?? new Intl.NumberFormat().resolvedOptions().locale;
}

export function getPreferredLanguages(): string[] {
  return preferences?.languages ?? [];
}

/** Hermes ignores `hourCycle` next to `timeStyle`, so the style is replaced by its fields. */
function applyHourCycle(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormatOptions {
  const { timeStyle, ...otherOptions } = options;
  if (!preferences || timeStyle !== 'short') {
    return options;
  }
  return preferences.uses24HourClock
    ? { ...otherOptions, hourCycle: 'h23', hour: '2-digit', minute: '2-digit' }
    : { ...otherOptions, hourCycle: 'h12', hour: 'numeric', minute: '2-digit' };
}

export function createDateTimeFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(preferences?.locale, applyHourCycle(options));
}

export function createNumberFormat(options?: Intl.NumberFormatOptions): Intl.NumberFormat {
  return new Intl.NumberFormat(preferences?.locale, options);
}

/** Use this in place of `toLocaleString`. */
export function formatNumber(value: number): string {
  countFormat ??= createNumberFormat();
  return countFormat.format(value);
}
