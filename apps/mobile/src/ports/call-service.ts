// SKELETON
export interface CallService {}
