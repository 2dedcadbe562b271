export {
  deleteNarrationFiles,
  MAX_NARRATION_BYTE_COUNT,
  measureNarrationFiles,
} from './narration/narration-storage';
