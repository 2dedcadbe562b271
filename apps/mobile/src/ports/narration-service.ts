// SKELETON
export interface NarrationService {}
