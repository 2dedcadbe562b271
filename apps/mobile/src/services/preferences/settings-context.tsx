import { createContext, use, useCallback, useMemo, type ReactNode } from 'react';
import { useCollection, useDatabase } from '../../database/database-context';
import { useLiveQuery } from '../../database/use-live-query';
import { useFailureToast } from '../../ui';
import { settingCollection, type SettingDocument } from './collections';
import { parseSetting, saveSetting, type Setting } from './setting';

const SettingsContext = createContext<readonly SettingDocument[]>([]);

/** Renders `children` once the settings have loaded, so that reading one is synchronous. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const documents = useLiveQuery(useCollection(settingCollection).find());
  return documents && <SettingsContext value={documents}>{children}</SettingsContext>;
}

export function useSettingValue<Value>(setting: Setting<Value>): Value {
  const json = use(SettingsContext).find(({ key }) => key === setting.key)?.json;
  return useMemo(() => parseSetting(setting, json), [setting, json]);
}

/** The setter tells the user when saving fails. */
export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => void] {
  const database = useDatabase();
  const showFailure = useFailureToast();
  const setValue = useCallback(
    (value: Value) => {
      saveSetting(database, setting, value).catch(showFailure);
    },
    [database, setting, showFailure],
  );
  return [useSettingValue(setting), setValue];
}
