export interface SettingsApp {
  /** Opens Daystripe's page in the iOS Settings app. */
  open(): Promise<void>;
}
