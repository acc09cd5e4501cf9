import type { PauseReason } from '../types/sync';

interface PauseMessage {
  /** Follows "Sync paused" in the banner. */
  summary: string;
  explanation: string;
  /** The button with which the user consents to an upload, if the pause requires that. */
  consentLabel?: string;
}

export const PAUSE_MESSAGES: Record<PauseReason, PauseMessage> = {
  disabled: {
    summary: 'Turned off',
    explanation: 'Sync is turned off. Your changes stay on this iPhone until you turn it on.',
  },
  offline: {
    summary: 'Offline',
    explanation:
      'You’re offline. Your changes are saved on this iPhone and will sync when you’re back online.',
  },
  signedOut: {
    summary: 'Not signed in',
    explanation:
      'Sign in to iCloud in the Settings app, and check that Daystripe is allowed to use it.',
  },
  restricted: {
    summary: 'iCloud restricted',
    explanation: 'Screen Time or a management profile is blocking iCloud on this iPhone.',
  },
  quotaExceeded: {
    summary: 'iCloud is full',
    explanation:
      'Your iCloud storage is full. Free some space in the Settings app and sync will carry on.',
  },
  unavailable: {
    summary: 'iCloud is busy',
    explanation: 'iCloud isn’t responding right now. Daystripe will keep trying.',
  },
  rejected: {
    summary: 'Will try again',
    explanation:
      'iCloud refused some changes. They are safe on this iPhone, and Daystripe will keep trying.',
  },
  localFailure: {
    summary: 'Will try again',
    explanation: 'Sync couldn’t save to this iPhone. Check that it has some free storage.',
  },
  accountChanged: {
    summary: 'See Settings',
    explanation:
      'This iPhone is now signed in to a different iCloud account. Do you want to combine the data on this iPhone with that account’s? Nothing will be deleted.',
    consentLabel: 'Sync with this account',
  },
  dataPurged: {
    summary: 'See Settings',
    explanation:
      'Daystripe’s data was deleted from iCloud, but everything is still on this iPhone. Do you want to upload it again?',
    consentLabel: 'Upload to iCloud',
  },
};
