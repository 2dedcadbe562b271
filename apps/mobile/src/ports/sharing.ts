/** Opens the system share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}
