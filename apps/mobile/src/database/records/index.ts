export { defineRecordKind } from './record-kind';
export { createRecordStore } from './record-store';
export { useRecord, useRecords, useRecordStore } from './use-records';
