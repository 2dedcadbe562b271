export { StoredRecitations, useRecitationByteCount } from './downloads/stored-recitations';
export { ListenSheet } from './options/listen-sheet';
export { MiniPlayer } from './playback/mini-player';
export { PassagePlayButton } from './playback/passage-play-button';
export { usePlayFromVerse } from './playback/use-play-from-verse';
export { useRecitedPosition } from './playback/use-recited-position';
export { RecitationProvider, useIsRecitationOpen } from './recitation-context';
