export {
  MAX_NARRATION_BYTE_COUNT,
  NARRATION_DIRECTORY,
  STORY_DOWNLOAD_DIRECTORY,
} from './narration/narration-storage';
