import { useState } from 'react';
import { useRecordStore, type RecordKind } from '../../../database/records';
import { useFailureToast } from '../../../ui';

/** State that is written through to a record, so that a tap never waits for the database. */
export function useSavedState<Value>(
  kind: RecordKind<Value>,
  ref: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const store = useRecordStore(kind);
  const showFailure = useFailureToast();
  const [value, setValue] = useState(initialValue);

  function saveValue(nextValue: Value): void {
    setValue(nextValue);
    store.saveRecord(ref, nextValue).catch(showFailure);
  }

  return [value, saveValue];
}
