// SKELETON
export interface KeepAwake {}
