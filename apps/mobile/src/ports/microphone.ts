// SKELETON
export interface Microphone {}
