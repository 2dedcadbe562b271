export interface System {
  /** The operator's published policy. A store build always has one. */
  privacyPolicyUrl: string | undefined;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** The ISO 3166 code of the region in the phone's settings. The user may be elsewhere. */
  getRegionCode(): string | undefined;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings, where permissions are changed. */
  openSettings(): Promise<void>;
}
