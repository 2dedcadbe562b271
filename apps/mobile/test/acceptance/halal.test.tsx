import type { LabelReading, ModelIngredient } from '@companion/contracts/vision';
import { screen } from '@testing-library/react-native';
import { checkText, expectVerdict } from '../halal-actions';
import { renderApp } from '../render-app';
import { enterText, pressButton, pressControl } from '../user-actions';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

async function photographLabel() {
  await pressControl('radio', 'Label');
  await pressButton('Take a photo');
}

async function scanSample(deviceState: RenderOptions['deviceState']) {
  const app = await renderApp({ route: '/halal', deviceState });
  await photographLabel();
  return app;
}

/** Scans a label with one ingredient, which the model calls halal unless `fields` say otherwise. */
async function scanIngredient(name: string, fields?: Partial<ModelIngredient>, isComplete = true) {
  const result: LabelReading = {
    transcription: name,
    englishTranslation: '',
    productName: null,
    isComplete,
    isLegible: true,
    ingredients: [
      { name, englishName: name, status: 'halal', reason: '', category: 'permitted', ...fields },
    ],
  };
  const { dependencies } = await renderApp({ route: '/halal' });
  jest
    .spyOn(dependencies.aiService.vision, 'readIngredients')
    .mockResolvedValue({ status: 'read', result });
  await photographLabel();
}

async function typeIngredients(text: string, settings?: object) {
  const app = await renderApp({ route: '/halal', settings, deviceState: { isOnline: false } });
  await pressControl('radio', 'Type');
  await checkText(text);
  return app;
}

describe('label mode', () => {
  it('shows a red badge, a reason and evidence for pork gelatin', async () => {
    await scanSample({ samplePhotoId: 'pork-gelatin-label' });

    await expectVerdict('red');
    expect(screen.getByText('pork gelatin')).toBeOnTheScreen();
    expect(screen.getByText(/This comes from a pig/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: "Qur'an 6:145" })).toBeOnTheScreen();
  });

  it('shows a yellow badge for a label with only emulsifier E471', async () => {
    await scanIngredient('emulsifier E471');

    await expectVerdict('yellow');
  });

  it('shows a red badge when the model calls pork gelatin halal', async () => {
    await scanIngredient('pork gelatin', { status: 'halal' });

    await expectVerdict('red');
  });

  it('says that green is not a certificate', async () => {
    await scanSample({ samplePhotoId: 'plain-label' });

    await expectVerdict('green');
    expect(screen.getByText(/not a halal certificate/)).toBeOnTheScreen();
  });

  it('labels a finding of the model and gives it the evidence of its category', async () => {
    await scanIngredient('kermes', { status: 'doubtful', reason: 'A dye.', category: 'insect' });

    expect(await screen.findByText('A dye.')).toBeOnTheScreen();
    expect(screen.getByText(/AI's reason/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /Bukhari 5495/ })).toBeOnTheScreen();
  });

  it('retries the same photo once the connection returns', async () => {
    const { device } = await scanSample({ samplePhotoId: 'e471-label', isOnline: false });
    await screen.findByText("You're offline");

    device.setState({ isOnline: true });
    await pressButton('Try again');

    await expectVerdict('yellow');
  });
});

describe('correcting the text', () => {
  it('replaces the verdict of a misread ingredient', async () => {
    await scanIngredient('ham', { status: 'haram', category: 'pig' });

    await pressButton('Correct the text');
    await checkText('jam');

    await expectVerdict('green');
  });

  it('gives no green while the list is still cut off', async () => {
    await scanIngredient('ham', {}, false);

    await pressButton('Correct the text');
    await checkText('jam');

    expect(await screen.findByText(/doesn't look like a whole list/)).toBeOnTheScreen();
  });

  it('accepts a cut-off list that the user completed', async () => {
    await scanIngredient('ham', {}, false);

    await pressButton('Correct the text');
    await pressControl('switch', 'This is now the whole list');
    await checkText('jam, sugar');

    await expectVerdict('green');
  });
});

describe('typed ingredients, offline', () => {
  it('names a typed E-number', async () => {
    await typeIngredients(' e ٤٧١ ');

    expect(await screen.findByText(/Mono- and diglycerides of fatty acids/)).toBeOnTheScreen();
  });

  it('lists the school of the user first', async () => {
    await typeIngredients('squid', { defaultSchool: 'shafii' });

    const headings = await screen.findAllByRole('heading', {
      name: /^(Hanafi|Maliki|Shafi'i|Hanbali)$/,
    });
    expect(headings.map(({ props }) => props.children)).toEqual([
      "Shafi'i",
      'Hanafi',
      'Maliki',
      'Hanbali',
    ]);
  });

  it('finds a product in the history by the name that the user gave it', async () => {
    const { restartApp } = await typeIngredients('oats, salt');
    await pressButton('Check another product');
    await checkText('sugar, E471');
    await pressButton(/Product name/);
    await enterText('Name it to find it again', 'Corner shop toffee');
    await pressButton('Save');
    await screen.findAllByText('Corner shop toffee');
    await restartApp('/scan-history');

    await enterText('Search your scans', 'toff');

    expect(await screen.findByText('Corner shop toffee')).toBeOnTheScreen();
    expect(screen.queryByText('oats, salt')).toBeNull();
  });

  it("keeps the manufacturer's answer through a correction", async () => {
    await typeIngredients('sugar, E471');
    await pressButton(/Manufacturer's answer/);
    await enterText('Record what they told you', 'It is from palm oil.');
    await pressButton('Save');
    await screen.findByText('It is from palm oil.');

    await pressButton('Correct the text');
    await checkText('sugar, E471 (palm)');

    await expectVerdict('green');
    expect(screen.getByText('It is from palm oil.')).toBeOnTheScreen();
  });

  it('reopens the result from the history after a restart', async () => {
    const { restartApp } = await typeIngredients('sugar, lard');
    await expectVerdict('red');

    await restartApp('/scan-history');
    await pressButton(/sugar, lard/);

    await expectVerdict('red');
  });
});
