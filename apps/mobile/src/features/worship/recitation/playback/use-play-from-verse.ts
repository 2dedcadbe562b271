import { useRecitation } from '../recitation-context';
import { createCursor } from './cursor';

export function usePlayFromVerse(): (verseId: number) => void {
  const { player } = useRecitation();
  return (verseId) => player.play(createCursor(verseId));
}
