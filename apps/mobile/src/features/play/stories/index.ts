export {
  MAX_NARRATION_BYTE_COUNT,
  measureNarrationFiles,
  trimNarrationFiles,
} from './narration/narration-storage';
