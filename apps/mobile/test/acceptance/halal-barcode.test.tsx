import { screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../dev/fakes/product-lookup';
import type { DeviceState } from '../../dev/simulated-device';
import { checkText, expectVerdict } from '../halal-actions';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

function openScanner(deviceState?: Partial<DeviceState>) {
  return renderApp({ route: '/halal', deviceState });
}

function scanPack(name: keyof typeof SAMPLE_BARCODES) {
  return pressButton(`Sample pack: ${name}`);
}

async function lookUpPack(name: keyof typeof SAMPLE_BARCODES) {
  await scanPack(name);
  await pressButton('Look up online');
}

async function enterBarcode(digits: string) {
  await enterText('Barcode number', digits);
  await pressButton('Find product');
}

describe('barcode mode', () => {
  it('asks for a label photo of an unknown barcode without going online', async () => {
    const { dependencies } = await openScanner();
    const findProduct = jest.spyOn(dependencies.productLookup, 'findProduct');

    await scanPack('crackers');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
    expect(findProduct).not.toHaveBeenCalled();
  });

  it('handles repeated callbacks once', async () => {
    await openScanner();

    await scanPack('crackers');

    expect(
      await screen.findAllByText('Not in your history yet', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it('finds a label that was saved under a UPC-A code by its UPC-E form, offline', async () => {
    const { device, restartApp } = await openScanner({ samplePhotoId: 'pork-gelatin-label' });
    await enterBarcode('042100005264');
    await pressButton('Take a photo');
    await expectVerdict('red');
    device.setState({ isOnline: false });
    await restartApp('/halal');

    await enterBarcode('04252614');

    await expectVerdict('red');
    expect(screen.getByText(/^Checked .*\d{4}$/)).toBeOnTheScreen();
  });

  it('replaces the saved result, but not the name, on a rescan', async () => {
    await openScanner();
    await lookUpPack('crackers');

    await pressButton('Rescan');
    await screen.findByText('Check this product again');
    await pressControl('radio', 'Type');
    await checkText('flour, lard');
    await pressButton('Check another product');
    await scanPack('crackers');

    await expectVerdict('red');
    expect(screen.getByRole('button', { name: /Sesame Crackers/ })).toBeOnTheScreen();
  });

  it('forgets the barcode when its result is deleted', async () => {
    await openScanner();
    await lookUpPack('crackers');

    await pressButton('Scan options');
    await pressButton('Delete');
    await pressButton('Delete');
    await scanPack('crackers');

    expect(await screen.findByText('Not in your history yet')).toBeOnTheScreen();
  });

  it('rejects a mistyped barcode', async () => {
    await openScanner();

    await enterBarcode('042100005265');

    expect(screen.getByText(/isn't a valid barcode/)).toBeOnTheScreen();
  });

  it('accepts a typed barcode when the camera is denied', async () => {
    await openScanner({ isCameraAllowed: false });
    await screen.findByText(/Camera access is off/);

    await enterBarcode(SAMPLE_BARCODES.crackers);

    expect(await screen.findByText('Not in your history yet')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openScanner();

    await pressControl('switch', 'Torch');

    expect(await screen.findByTestId('scanner-with-torch')).toBeOnTheScreen();
  });

  it('stops the camera when another screen opens', async () => {
    await openScanner();

    await scanPack('crackers');

    await screen.findByText('Not in your history yet');
    expect(screen.queryByTestId('scanner', { includeHiddenElements: true })).toBeNull();
  });
});

describe('online lookup', () => {
  it('shows the text, its source and a request to compare it with the pack', async () => {
    await openScanner();

    await lookUpPack('crackers');

    expect(await screen.findByText(/^Wheat flour, sunflower oil/)).toBeOnTheScreen();
    expect(screen.getByText(/Open Food Facts.*ODbL/)).toBeOnTheScreen();
    expect(screen.getByText(/Compare this list with your pack/)).toBeOnTheScreen();
  });

  it('shows red for an alcoholic drink whose list names no alcohol', async () => {
    await openScanner();

    await lookUpPack('lager');

    await expectVerdict('red');
  });

  it('starts by itself once the user has chosen that', async () => {
    await openScanner();
    await pressControl('switch', /Always look up new barcodes/);
    await screen.findByRole('switch', { name: /Always look up/, checked: true });

    await scanPack('crackers');

    await expectVerdict('green');
  });
});
