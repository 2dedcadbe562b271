import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { BehaviorSubject } from 'rxjs';
import { useCollection, useDatabase } from '../../database/database-context';
import { useSelection } from '../../database/use-selection';
import { useFailureToast } from '../../ui';
import { settingCollection, type SettingDocument } from './collections';
import { parseSetting, saveSetting, type Setting } from './setting';

/** Holds undefined until the settings have loaded. */
type SettingsStore = BehaviorSubject<readonly SettingDocument[] | undefined>;

function createSettingsStore(): SettingsStore {
  return new BehaviorSubject<readonly SettingDocument[] | undefined>(undefined);
}

const SettingsContext = createContext(createSettingsStore());

/** Renders `children` once the settings have loaded, so that reading one is synchronous. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const collection = useCollection(settingCollection);
  const [store] = useState(createSettingsStore);
  const isLoaded = useSelection(store, (documents) => documents !== undefined);

  useEffect(() => {
    const subscription = collection.find().$.subscribe(store);
    return () => subscription.unsubscribe();
  }, [collection, store]);

  return isLoaded && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettingValue<Value>(setting: Setting<Value>): Value {
  const json = useSelection(
    use(SettingsContext),
    (documents) => documents?.find(({ key }) => key === setting.key)?.json,
  );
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
