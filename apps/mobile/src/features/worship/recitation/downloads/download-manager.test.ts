import { createFakeDownloadStore } from '../../../../../dev/fakes/download-store';
import { createSimulatedDevice } from '../../../../../dev/simulated-device';
import { createDownloadManager } from './download-manager';

/** Four verses and the basmala. */
const RECORDING = { reciterId: 'husary', surahNumber: 112 };
const TWO_FILES_DURATION_MS = 100;
let device, dependencies, manager;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: false });
  device = createSimulatedDevice();
  dependencies = {
    connectivity: { isOnline: async () => device.getState().isOnline },
    downloadStore: createFakeDownloadStore(device),
  };
  manager = createDownloadManager(dependencies);
});

afterEach(() => jest.useRealTimers());

function listDownloads() {
  return [...manager.downloads$.value.values()];
}

async function downloadTwoFiles() {
  manager.startDownload(RECORDING);
  await jest.advanceTimersByTimeAsync(TWO_FILES_DURATION_MS);
}

it('reports progress', async () => {
  await downloadTwoFiles();

  expect(listDownloads()).toMatchObject([{ status: 'downloading', fraction: 0.4 }]);
});

it.each([
  [{ isOnline: false }, 'offline'],
  [{ freeByteCount: 1000 }, 'storageFull'],
])('stops on %j with the status %s', async (deviceState, expectedStatus) => {
  await downloadTwoFiles();

  device.setState(deviceState);
  await jest.runAllTimersAsync();

  expect(listDownloads()).toMatchObject([{ status: expectedStatus }]);
});

it('finds a partial download after a restart', async () => {
  await downloadTwoFiles();

  manager = createDownloadManager(dependencies);
  manager.scanDownloads();

  expect(listDownloads()).toMatchObject([{ ...RECORDING, status: 'idle', fraction: 0.4 }]);
});

it('fetches only the missing files when it resumes', async () => {
  await downloadTwoFiles();
  manager.pauseDownload(RECORDING);
  const downloadFile = jest.spyOn(dependencies.downloadStore, 'downloadFile');

  manager.startDownload(RECORDING);
  await jest.runAllTimersAsync();

  expect(downloadFile).toHaveBeenCalledTimes(3);
  expect(listDownloads()).toMatchObject([{ status: 'idle', fraction: 1 }]);
});

it('leaves nothing of a download that is deleted while it runs', async () => {
  await downloadTwoFiles();

  await manager.deleteDownload(RECORDING);
  await jest.runAllTimersAsync();
  manager.scanDownloads();

  expect(listDownloads()).toEqual([]);
});
