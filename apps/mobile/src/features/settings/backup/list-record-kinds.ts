import { recordKindModules } from '../../../bundled-modules';
import { isRecordKind, type RecordKind } from '../../../database/records/record-kind';

/** The kinds that the app's record-kinds.ts files export. */
export function listRecordKinds(): RecordKind<unknown>[] {
  return recordKindModules
    .keys()
    .flatMap((path) => Object.values(recordKindModules<Record<string, unknown>>(path)))
    .filter(isRecordKind);
}
