export { defineRecordKind, type RecordKind } from './record-kind';
export { createRecordStore } from './record-store';
export { useRecord, useRecords, useRecordStore } from './use-records';
