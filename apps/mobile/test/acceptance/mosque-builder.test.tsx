import { screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { PALETTE } from '../../src/features/play/mosque-builder/artwork/palette';
import { listBuiltCells, openMosqueRoute, pressCell, selectTool } from '../mosque-actions';
import { enterText, pressButton } from '../user-actions';

const FIRST_PLOT_LABEL = 'Mosque 0, row 1, column 1';

async function listPlotFills(plotLabel: string) {
  const plot = await screen.findByRole('button', { name: plotLabel });
  return plot.findAllByType(Path).map(({ props }) => props.fill);
}

async function startMosque(templateName: string) {
  await pressButton('Build a mosque');
  await pressButton(templateName);
}

async function finishMosque(name: string) {
  await pressButton('Finish');
  await enterText('Name', name);
  await pressButton('Add to my city');
}

describe('completing a mosque', () => {
  it('shows it at its cell of the city in its painted colours', async () => {
    await openMosqueRoute('/mosques');
    await startMosque('My own design');
    await pressCell(6, 4);
    await selectTool('Dome', 'Purple');
    await pressCell(5, 4);
    await selectTool('Paint', 'Pink');
    await pressCell(6, 4);

    await finishMosque('Masjid an-Nur');

    const fills = await listPlotFills('Masjid an-Nur, row 3, column 2');
    expect(fills).toEqual(expect.arrayContaining([PALETTE.pink.body, PALETTE.purple.body]));
  });

  it('gives an unnamed mosque a default name', async () => {
    await openMosqueRoute('/mosques');
    await startMosque('Ottoman style');

    await finishMosque('  ');

    expect(await screen.findByLabelText('My mosque, row 3, column 2')).toBeOnTheScreen();
  });

  it.each([
    ['Wall', 'Add a dome or a minaret first.'],
    ['Dome', 'Add a wall or an arch first.'],
  ])('says what a lone %s lacks', async (partName, expectedMessage) => {
    await openMosqueRoute('/mosques/new-mosque');
    await selectTool(partName);
    await pressCell(6, 4);

    await pressButton('Finish');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps it in the workshop and overwrites nothing when the city is full', async () => {
    await openMosqueRoute('/mosques', { mosqueCount: 20 });
    await startMosque('Malay style');

    await finishMosque('One more');
    await screen.findByText('Your city is full');
    await pressButton('Go to my city');

    expect(await screen.findAllByLabelText(/^Mosque \d+, row/)).toHaveLength(20);
    expect(screen.getByText('In the workshop: 1')).toBeOnTheScreen();
  });
});

describe('city', () => {
  it('moves a mosque to a free plot and keeps it there', async () => {
    const { restartApp } = await openMosqueRoute('/mosques', { mosqueCount: 1 });

    await pressButton(FIRST_PLOT_LABEL);
    await pressButton('Move');
    await pressButton('Free plot, row 6, column 4');
    await screen.findByText('Mosques: 1 of 20');

    await restartApp('/mosques');
    expect(await screen.findByLabelText('Mosque 0, row 6, column 4')).toBeOnTheScreen();
  });

  it('shows an edit on the same plot', async () => {
    await openMosqueRoute('/mosques', { mosqueCount: 1 });

    await pressButton(FIRST_PLOT_LABEL);
    await pressButton('Edit');
    await selectTool('Paint', 'Blue');
    await pressCell(4, 4);
    await pressButton('Finish');

    const fills = await listPlotFills(FIRST_PLOT_LABEL);
    expect(fills).toContain(PALETTE.blue.body);
    expect(fills).not.toContain(PALETTE.turquoise.body);
  });

  it.each([
    ['Delete design', 'Mosques: 1 of 20'],
    ['Cancel', 'Mosques: 2 of 20'],
  ])('asks before a deletion, and after "%s" shows "%s"', async (answer, expectedText) => {
    await openMosqueRoute('/mosques', { mosqueCount: 2 });

    await pressButton(FIRST_PLOT_LABEL);
    await pressButton('Delete');
    await pressButton(answer);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('zooms with a button', async () => {
    await openMosqueRoute('/mosques');

    await pressButton('Zoom in');

    await waitFor(() => {
      const { transform } = getAnimatedStyle(screen.getByTestId('city'));
      expect(transform.at(-1).scale).toBeGreaterThan(1);
    });
  });
});

describe('workshop', () => {
  async function openWorkshopWithDraft() {
    const { restartApp } = await openMosqueRoute('/mosques/new-mosque');
    await pressCell(6, 1);
    await restartApp('/mosques/workshop');
  }

  it('reopens a draft', async () => {
    await openWorkshopWithDraft();

    await pressButton('My mosque');

    expect(await listBuiltCells()).toEqual(['Row 6, column 1: Plain wall, Sand']);
  });

  it('deletes a draft', async () => {
    await openWorkshopWithDraft();

    await pressButton('Delete My mosque');
    await pressButton('Delete design');

    await screen.findByText('Start a new mosque');
    await waitFor(() => expect(screen.queryByText('Keep building')).toBeNull());
  });

  it('keeps no draft of a design that was only opened', async () => {
    const { restartApp } = await openMosqueRoute('/mosques');
    await startMosque('Mughal style');
    await screen.findByText('Finish');

    await restartApp('/mosques');

    expect(await screen.findByText('Your city is waiting for its first mosque.')).toBeOnTheScreen();
  });
});
