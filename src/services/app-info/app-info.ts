export interface AppInfo {
  version: string;
  buildNumber: string;
  /** The phone's languages as two-letter codes, most preferred first. */
  languageCodes: readonly string[];
}
