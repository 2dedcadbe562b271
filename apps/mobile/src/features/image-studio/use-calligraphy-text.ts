import { useMemo } from 'react';
import { mapContent, useArabicVerses, type ContentState } from '../../services/content';
import {
  createCalligraphyText,
  type CalligraphyChoice,
  type CalligraphyText,
} from './calligraphy-texts';

/** When it is ready, the value is undefined for a verse that is too long. */
export function useCalligraphyText(
  choice: CalligraphyChoice,
): ContentState<CalligraphyText | undefined> {
  const versesState = useArabicVerses(choice.surahNumber);
  return useMemo(
    () => mapContent(versesState, (verses) => createCalligraphyText(choice, verses)),
    [choice, versesState],
  );
}
