import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { createLibsqlConnection } from '../../../dev/harness/libsql-connection';
import { openTestDatabase } from '../../../test/open-test-database';
import { DatabaseContext } from '../../database/database-context';
import { defineSetting, readSetting, saveSetting } from './setting';
import { SettingsProvider, useSettingValue } from './settings-context';

const textSizeSetting = defineSetting('textSize', z.int(), 0);
const volumeSetting = defineSetting('volume', z.int(), 0);

let connection;
let database;

beforeEach(async () => {
  connection = await createLibsqlConnection();
  database = await openTestDatabase(async () => connection);
});

afterEach(() => database.close());

it('keeps the last of several simultaneous saves', async () => {
  await Promise.all([1, 2, 3, 4].map((value) => saveSetting(database, textSizeSetting, value)));

  expect(await readSetting(database, textSizeSetting)).toBe(4);
});

it('saves again after a failed write', async () => {
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));
  await expect(saveSetting(database, textSizeSetting, 1)).rejects.toThrow('disk is full');

  await saveSetting(database, textSizeSetting, 2);

  expect(await readSetting(database, textSizeSetting)).toBe(2);
});

it('keeps the saved value when a new one fails the schema', async () => {
  await saveSetting(database, textSizeSetting, 1);

  await expect(saveSetting(database, textSizeSetting, 'large')).rejects.toThrow();

  expect(await readSetting(database, textSizeSetting)).toBe(1);
});

it('re-renders a consumer only for its own setting', async () => {
  const renderedValues = [];
  const wrapper = ({ children }) => (
    <DatabaseContext value={database}>
      <SettingsProvider>{children}</SettingsProvider>
    </DatabaseContext>
  );
  renderHook(() => renderedValues.push(useSettingValue(textSizeSetting)), { wrapper });
  await waitFor(() => expect(renderedValues).toEqual([0]));

  await act(() => saveSetting(database, volumeSetting, 5));
  await act(() => saveSetting(database, textSizeSetting, 1));

  await waitFor(() => expect(renderedValues).toEqual([0, 1]));
});
