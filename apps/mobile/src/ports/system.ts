export interface System {
  /** The operator's published policy. A store build always has one. */
  privacyPolicyUrl: string | undefined;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings, where permissions are changed. */
  openSettings(): Promise<void>;
}
