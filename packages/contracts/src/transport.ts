export const INSTALL_ID_HEADER = 'x-install-id';

/** The app abandons a request after this long without receiving a byte. */
export const SILENCE_TIMEOUT_MS = 30_000;

/** Must stay well below SILENCE_TIMEOUT_MS. */
export const HEARTBEAT_INTERVAL_MS = 10_000;
