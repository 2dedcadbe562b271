/** The random UUID by which the server rate-limits this installation. */
export interface InstallIdentity {
  getInstallId(): string;
  resetInstallId(): void;
}
