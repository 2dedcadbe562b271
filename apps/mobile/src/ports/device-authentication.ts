/** `unavailable` means that the phone has no screen lock. */
export type AuthenticationResult = 'passed' | 'refused' | 'unavailable';

/** The phone's own face, fingerprint or passcode check. */
export interface DeviceAuthentication {
  hasScreenLock(): Promise<boolean>;
  authenticateUser(texts: {
    promptMessage: string;
    cancelLabel: string;
  }): Promise<AuthenticationResult>;
}
