export interface PhotoLibrary {
  /** Asks for add-only access when needed, then copies the image file into the user's photos. */
  saveImage(fileUri: string): Promise<'saved' | 'denied'>;
}
