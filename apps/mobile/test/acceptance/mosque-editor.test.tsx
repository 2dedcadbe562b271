import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSqliteStorage } from '../../src/database/sqlite-storage';
import { createLibsqlConnection } from '../../dev/harness/libsql-connection';
import { listBuiltCells, openMosqueRoute, pressCell, selectTool } from '../mosque-actions';
import { enterText, pressButton } from '../user-actions';

const NEW_MOSQUE_ROUTE = '/mosques/new-mosque';

describe('editing', () => {
  it('builds the selected variant in the selected colour', async () => {
    await openMosqueRoute(NEW_MOSQUE_ROUTE);

    await selectTool('Minaret', 'Spiral minaret', 'Green');
    await pressCell(6, 1);

    expect(await listBuiltCells()).toEqual(['Row 6, column 1: Spiral minaret, Green']);
  });

  it('builds on each cell that a fast drag crosses', async () => {
    await openMosqueRoute(NEW_MOSQUE_ROUTE);
    await screen.findByText('Finish');

    // Cells are about 100 wide in the test window.
    await act(async () =>
      fireGestureHandler(getByGestureTestId('mosque-stroke'), [
        { state: State.BEGAN, x: 50, y: 50 },
        ...[60, 70, 450].map((x) => ({ state: State.ACTIVE, x, y: 50 })),
      ]),
    );

    await waitFor(async () => expect(await listBuiltCells()).toHaveLength(5));
  });

  it.each([
    [[], 0],
    [['Undo'], 1],
    [['Undo', 'Redo'], 0],
  ])('after building, erasing and %j has %i parts', async (buttonNames, expectedCount) => {
    await openMosqueRoute(NEW_MOSQUE_ROUTE);
    await pressCell(6, 1);
    await selectTool('Erase');
    await pressCell(6, 1);

    for (const name of buttonNames) await pressButton(name);

    expect(await listBuiltCells()).toHaveLength(expectedCount);
  });

  it('keeps the name when Rename is closed', async () => {
    await openMosqueRoute('/mosques/mosque-0', { mosqueCount: 1 });
    await pressButton('Rename');
    await enterText('Name', 'Another name');

    await pressButton('Close');
    await pressButton('Rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mosque 0');
  });

  it('works in Urdu', async () => {
    await openMosqueRoute(NEW_MOSQUE_ROUTE, { settings: { language: 'ur' } });

    await selectTool('گنبد', 'سبز');
    await pressButton('قطار 6، کالم 1: خالی');

    expect(screen.getByLabelText('قطار 6، کالم 1: پیاز نما گنبد، سبز')).toBeOnTheScreen();
  });
});

describe('erasing every dome and minaret of a placed mosque', () => {
  async function eraseSkyline() {
    const app = await openMosqueRoute('/mosques', { mosqueCount: 1 });
    await pressButton(/^Mosque 0/);
    await pressButton('Edit');
    const initialCells = await listBuiltCells();
    await selectTool('Erase');
    for (const row of [4, 5, 6]) {
      for (const column of [1, 7]) await pressCell(row, column);
    }
    await pressCell(4, 4);
    return { ...app, initialCells };
  }

  it('asks before Back', async () => {
    await eraseSkyline();

    await act(async () => router.back());

    expect(screen.getByText('Leave this mosque unfinished?')).toBeOnTheScreen();
  });

  it('leaves the saved mosque whole', async () => {
    const { restartApp, initialCells } = await eraseSkyline();

    await restartApp('/mosques/mosque-0');

    expect(await listBuiltCells()).toEqual(initialCells);
  });
});

describe('rendering', () => {
  /** React gives a host element a new props object whenever its component renders. */
  function getPropsByName() {
    const elements = [...screen.getAllByLabelText(/^Row \d/), ...screen.getAllByTestId(/^piece-/)];
    return new Map(
      elements.map(({ props }) => [props.testID ?? props.accessibilityLabel.split(':')[0], props]),
    );
  }

  async function listRenderedElements(action: () => Promise<void>) {
    const previousProps = getPropsByName();
    await action();
    return [...getPropsByName()]
      .filter(([name, props]) => props !== previousProps.get(name))
      .map(([name]) => name);
  }

  it('re-renders only the painted cell and its piece', async () => {
    await openMosqueRoute('/mosques/mosque-0', { mosqueCount: 1 });
    await selectTool('Paint', 'Pink');

    const renderedElements = await listRenderedElements(() => pressCell(6, 3));

    expect(renderedElements).toEqual(['Row 6, column 3', 'piece-5-2']);
  });

  it('re-renders no cell when the tool changes', async () => {
    await openMosqueRoute('/mosques/mosque-0', { mosqueCount: 1 });
    await screen.findByText('Finish');

    expect(await listRenderedElements(() => selectTool('Dome', 'Pink'))).toEqual([]);
  });
});

describe('autosave', () => {
  /** Opens the editor on SQLite whose writes fail while `disk.isWritable` is false. */
  async function openEditorWithDisk() {
    const disk = { isWritable: true };
    const connection = await createLibsqlConnection();
    const databaseStorage = createSqliteStorage(async () => ({
      ...connection,
      runAsync: (sql, parameters) =>
        disk.isWritable
          ? connection.runAsync(sql, parameters)
          : Promise.reject(new Error('database or disk is full')),
    }));
    const { restartApp } = await openMosqueRoute(NEW_MOSQUE_ROUTE, { databaseStorage });
    return { disk, connection, restartApp };
  }

  it('keeps the parts and a half-typed name when the app is killed', async () => {
    const { disk, connection } = await openEditorWithDisk();
    await selectTool('Arch', 'Red');
    await pressCell(6, 4);
    await pressButton('Rename');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Masjid al-Fa'));

    // A killed process writes nothing more, so no clean-up of an effect may reach the database.
    disk.isWritable = false;
    screen.unmount();
    await openMosqueRoute('/mosques/workshop', {
      databaseStorage: createSqliteStorage(async () => connection),
    });

    await pressButton('Masjid al-Fa');
    expect(await listBuiltCells()).toEqual(['Row 6, column 4: Wooden door, Red']);
  });

  it('shows a failed save and saves on retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { disk, restartApp } = await openEditorWithDisk();
    disk.isWritable = false;
    await pressCell(6, 4);
    await screen.findByText("Your latest changes aren't saved yet.");

    disk.isWritable = true;
    await pressButton('Try again');
    await screen.findByText('Finish');

    await restartApp(NEW_MOSQUE_ROUTE);
    expect(await listBuiltCells()).toEqual(['Row 6, column 4: Plain wall, Sand']);
  });
});
