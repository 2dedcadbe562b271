import { MAX_IMAGE_SIDE } from '@companion/contracts/vision';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImagePicker, { type Image, type Options } from 'react-native-image-crop-picker';
import { z } from 'zod';
import type { CropperLabels, Photos, PhotoSelection, PhotoSource } from '../ports/photos';

type PhotoOptions = Options & { mediaType: 'photo' };

/** A quality below 1 makes Android encode a new JPEG, which drops EXIF data and converts HEIC. */
const JPEG_OPTIONS = { mediaType: 'photo', compressImageQuality: 0.9 } as const;
/** Android subsamples only a photo of at least twice this side; a 50-megapixel one has 8,160. */
const MAX_UNCROPPED_SIDE = 4000;

const SELECTION_BY_ERROR_CODE: Record<string, PhotoSelection> = {
  E_PICKER_CANCELLED: { status: 'cancelled' },
  E_NO_CAMERA_PERMISSION: { status: 'denied' },
  E_NO_LIBRARY_PERMISSION: { status: 'denied' },
};
const pickerErrorSchema = z.object({ code: z.string() }).catch({ code: '' });

export function createPhotos(): Photos {
  return { selectPhoto, deleteTemporaryFiles };
}

function createCropOptions({ title, confirm, cancel }: CropperLabels): PhotoOptions {
  return {
    ...JPEG_OPTIONS,
    freeStyleCropEnabled: true,
    includeBase64: true,
    compressImageMaxWidth: MAX_IMAGE_SIDE,
    compressImageMaxHeight: MAX_IMAGE_SIDE,
    cropperToolbarTitle: title,
    cropperChooseText: confirm,
    cropperCancelText: cancel,
  };
}

async function selectPhoto(source: PhotoSource, labels: CropperLabels): Promise<PhotoSelection> {
  try {
    const { data, width, height } = await selectImage(source, createCropOptions(labels));
    if (!data) throw new Error(`image picker returned no data for source ${source}`);
    return { status: 'selected', photo: { base64: data, width, height } };
  } catch (error) {
    const selection = SELECTION_BY_ERROR_CODE[pickerErrorSchema.parse(error).code];
    if (!selection) throw error;
    return selection;
  } finally {
    // A failed cleanup must not cost the user the photo; the next selection repeats it.
    await deleteTemporaryFiles().catch(console.warn);
  }
}

/**
 * Crops in a second call: on iOS a crop cancelled inside `openCamera` never settles, and Android's
 * cropper cannot decode HEIC.
 */
async function selectImage(source: PhotoSource, cropOptions: PhotoOptions): Promise<Image> {
  const { path, width, height } = await openSource(source, {
    ...JPEG_OPTIONS,
    compressImageMaxWidth: MAX_UNCROPPED_SIDE,
    compressImageMaxHeight: MAX_UNCROPPED_SIDE,
  });
  // iOS opens the crop box with this aspect ratio, and defaults to 200 x 200. Android stretches to it.
  const cropSize = Platform.OS === 'ios' ? { width, height } : {};
  return ImagePicker.openCropper({ ...cropOptions, ...cropSize, path });
}

function openSource(source: PhotoSource, options: PhotoOptions): Promise<Image> {
  return source === 'camera' ? ImagePicker.openCamera(options) : ImagePicker.openPicker(options);
}

async function deleteTemporaryFiles(): Promise<void> {
  if (Platform.OS === 'ios') return ImagePicker.clean();
  // `clean` skips the external directories, and up to Android 10 it asks for storage permission.
  for (const directory of listAndroidDirectories()) {
    if (directory.exists) directory.delete();
  }
}

/** Where the picker leaves crops, captures and copies of the originals with their EXIF data. */
function listAndroidDirectories(): Directory[] {
  // No library exposes the app's external directory, so it is derived from the document directory.
  const userId = /\/user\/(\d+)\//.exec(Paths.document.uri)?.[1] ?? '0';
  const packageName = Paths.document.parentDirectory.name;
  const externalUri = `file:///storage/emulated/${userId}/Android/data/${packageName}`;
  return [
    new Directory(Paths.cache, 'react-native-image-crop-picker'),
    new Directory(externalUri, 'files', 'Pictures'),
    new Directory(externalUri, 'cache', 'temp'),
  ];
}
