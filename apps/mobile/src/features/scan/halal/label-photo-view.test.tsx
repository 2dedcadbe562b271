import { screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../../../dev/fakes/product-lookup';
import { FAKE_REFUSAL_TEXT } from '../../../../dev/simulated-device';
import { renderComponent } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { ConsentProvider } from '../../../services/consent';
import { LabelPhotoView } from './label-photo-view';
import { OnlineLookup } from './online-lookup';
import { useLabelPhoto } from './use-label-photo';

function UnlistedProduct() {
  return (
    <LabelPhotoView request={useLabelPhoto()} introduction={null}>
      <OnlineLookup barcode={SAMPLE_BARCODES.unlisted} startsOnMount={false} />
    </LabelPhotoView>
  );
}

function renderProduct(options: Parameters<typeof renderComponent>[1]) {
  return renderComponent(
    <ConsentProvider>
      <UnlistedProduct />
    </ConsentProvider>,
    options,
  );
}

it.each(['cut-off-label', 'blurred-page'])('asks for a retake of the %s', async (samplePhotoId) => {
  await renderProduct({ deviceState: { samplePhotoId } });

  await pressButton('Take a photo');

  expect(await screen.findByText('Please retake the photo')).toBeOnTheScreen();
});

it('shows a refusal verbatim', async () => {
  await renderProduct({
    deviceState: { samplePhotoId: 'plain-label', nextFailure: 'refusal' },
  });

  await pressButton('Take a photo');

  expect(await screen.findByText(FAKE_REFUSAL_TEXT)).toBeOnTheScreen();
});

it.each([
  ["This product isn't listed online", {}],
  ['Busy, try again shortly', { nextFailure: 'rate_limited' }],
  ["You're offline", { isOnline: false }],
] as const)(
  'offers the label photo after the lookup fails with "%s"',
  async (expectedMessage, deviceState) => {
    await renderProduct({ deviceState });

    await pressButton('Look up online');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
  },
);
