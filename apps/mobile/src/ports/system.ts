export interface System {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings, where permissions are changed. */
  openSettings(): Promise<void>;
}
