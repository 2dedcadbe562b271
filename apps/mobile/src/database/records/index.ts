export { defineRecordKind } from './record-kind';
export { createRecordStore, type RecordStore, type SavedRecord } from './record-store';
export { useRecord, useRecords, useRecordStore } from './use-records';
