export type PhotoSource = 'camera' | 'library';

/** A cropped JPEG without EXIF data, at most MAX_IMAGE_SIDE pixels on its longest side. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

export type PhotoSelection =
  { status: 'selected'; photo: Photo } | { status: 'cancelled' } | { status: 'denied' };

/** The native cropper shows English unless it is given these. */
export interface CropperLabels {
  title: string;
  confirm: string;
  cancel: string;
}

export interface Photos {
  /** Opens the camera or the library, then the cropper. Rejects when the file is unreadable. */
  selectPhoto(source: PhotoSource, labels: CropperLabels): Promise<PhotoSelection>;
  /** Deletes every file that the picker has written. */
  deleteTemporaryFiles(): Promise<void>;
}
