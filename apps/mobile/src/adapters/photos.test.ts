import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { createPhotos } from './photos';

const LABELS = { title: 'Recadrer', confirm: 'Terminé', cancel: 'Annuler' };
const TEMPORARY_URI = 'file:///cache/react-native-image-crop-picker';
const ANDROID_EXTERNAL_URIS = [
  'file:///storage/emulated/10/Android/data/app.companion/files/Pictures',
  'file:///storage/emulated/10/Android/data/app.companion/cache/temp',
];
/** The directories that hold a file of the picker. */
const mockUsedDirectories = new Set<string>();

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: 'file:///cache',
    document: {
      uri: 'file:///data/user/10/app.companion/files/',
      parentDirectory: { name: 'app.companion' },
    },
  },
  Directory: function (...segments: string[]) {
    const uri = segments.join('/');
    return { exists: mockUsedDirectories.has(uri), delete: () => mockUsedDirectories.delete(uri) };
  },
}));

const picker = ImagePicker as unknown as Record<
  'openCamera' | 'openPicker' | 'openCropper' | 'clean',
  jest.Mock
>;
const { openCropper } = picker;
const ORIGINAL_IMAGE = { width: 6000, height: 3000, format: 'heic', hasExif: true };
type SimulatedImage = typeof ORIGINAL_IMAGE;

interface PickerOptions {
  path?: string;
  cropping?: boolean;
  width?: number;
  height?: number;
  compressImageMaxWidth?: number;
  compressImageMaxHeight?: number;
  compressImageQuality?: number;
  includeBase64?: boolean;
}

function fitImage(image: SimulatedImage, maxWidth = Infinity, maxHeight = Infinity) {
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
  return { ...image, width: image.width * scale, height: image.height * scale };
}

function cropImage(image: SimulatedImage, { width, height }: PickerOptions) {
  if (Platform.OS === 'ios') {
    return { ...fitImage(image, width ?? 200, height ?? 200), format: 'jpeg', hasExif: false };
  }
  if (image.format === 'heic') throw new Error('uCrop cannot decode HEIC');
  return { ...image, width: width ?? image.width, height: height ?? image.height };
}

/** Behaves as the native picker of the current platform. A result's path and data describe it. */
async function simulatePicker(options: PickerOptions) {
  const input: SimulatedImage = options.path ? JSON.parse(options.path) : ORIGINAL_IMAGE;
  const cropped = options.cropping ? cropImage(input, options) : input;
  const isEncodedAgain = (options.compressImageQuality ?? 1) < 1;
  const image = {
    ...fitImage(cropped, options.compressImageMaxWidth, options.compressImageMaxHeight),
    ...(isEncodedAgain && { format: 'jpeg', hasExif: false }),
  };
  mockUsedDirectories.add(TEMPORARY_URI);
  if (Platform.OS === 'android')
    ANDROID_EXTERNAL_URIS.forEach((uri) => mockUsedDirectories.add(uri));
  const description = JSON.stringify(image);
  return { ...image, path: description, data: options.includeBase64 ? btoa(description) : null };
}

async function selectImage(source: 'camera' | 'library') {
  const selection = await createPhotos().selectPhoto(source, LABELS);
  return selection.status === 'selected' ? JSON.parse(atob(selection.photo.base64)) : undefined;
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.openCamera.mockImplementation(simulatePicker);
  picker.openPicker.mockImplementation(simulatePicker);
  picker.openCropper.mockImplementation((options) =>
    simulatePicker({ ...options, cropping: true }),
  );
  picker.clean.mockImplementation(async () => mockUsedDirectories.delete(TEMPORARY_URI));
});

it.each(['camera', 'library'] as const)(
  'scales a %s photo to 2048 px without distortion',
  async (source) => {
    expect(await selectImage(source)).toMatchObject({ width: 2048, height: 1024 });
  },
);

it('converts a HEIC photo to a JPEG without EXIF data', async () => {
  expect(await selectImage('library')).toMatchObject({ format: 'jpeg', hasExif: false });
});

it('reports a crop that is cancelled after taking a photo', async () => {
  picker.openCamera.mockImplementation((options) =>
    options.cropping ? new Promise(() => undefined) : simulatePicker(options),
  );
  openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await createPhotos().selectPhoto('camera', LABELS)).toEqual({ status: 'cancelled' });
});

it('opens the crop box around the whole photo', async () => {
  await selectImage('camera');

  const [{ width, height }] = openCropper.mock.lastCall;
  expect({ width, height }).toEqual(Platform.OS === 'ios' ? { width: 4000, height: 2000 } : {});
});

it('sets a size limit at which Android subsamples a 50-megapixel photo', async () => {
  await selectImage('camera');

  const [{ compressImageMaxWidth }] = picker.openCamera.mock.lastCall;
  expect(compressImageMaxWidth).toBeLessThanOrEqual(8160 / 2);
});

it('lets the user crop freely', async () => {
  await selectImage('camera');

  expect(openCropper).toHaveBeenCalledWith(expect.objectContaining({ freeStyleCropEnabled: true }));
});

it("labels the cropper in the user's language", async () => {
  await selectImage('camera');

  expect(openCropper).toHaveBeenCalledWith(
    expect.objectContaining({
      cropperToolbarTitle: 'Recadrer',
      cropperChooseText: 'Terminé',
      cropperCancelText: 'Annuler',
    }),
  );
});

it('leaves no file behind after a selection', async () => {
  await selectImage('camera');

  expect([...mockUsedDirectories]).toEqual([]);
});

it('deletes the files of a selection that an earlier process never finished', async () => {
  await simulatePicker({});

  await createPhotos().deleteTemporaryFiles();

  expect([...mockUsedDirectories]).toEqual([]);
});

it('deletes its files without the storage permission of Android 10', async () => {
  if (Platform.OS === 'android')
    picker.clean.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });
  await simulatePicker({});

  await createPhotos().deleteTemporaryFiles();

  expect([...mockUsedDirectories]).toEqual([]);
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('reports %s as %s', async (code, status) => {
  picker.openCamera.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await createPhotos().selectPhoto('camera', LABELS)).toEqual({ status });
});

it('rejects when the file is unreadable', async () => {
  const error = Object.assign(new Error('no data'), { code: 'E_NO_IMAGE_DATA_FOUND' });
  picker.openPicker.mockRejectedValue(error);

  await expect(createPhotos().selectPhoto('library', LABELS)).rejects.toBe(error);
});
