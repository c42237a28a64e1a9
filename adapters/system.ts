export interface DeviceLocale {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  countryCode: string | null;
  /** An IANA name, such as "Europe/London". */
  timeZone: string;
}

export interface System {
  getLocale(): DeviceLocale;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
