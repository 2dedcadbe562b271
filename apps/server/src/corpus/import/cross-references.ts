const MAX_CROSS_REFERENCE_LENGTH = 260;
const NARRATOR_PATTERN = /^[^:"]{0,60}: */;
/** The "b." of a name ends no sentence. */
const SENTENCE_END_PATTERN = /(?<!\bb)\. /;
const POINTER_PATTERN =
  /chains? of (?:transmi|narrat)|(?:other|same|different) chain|(?:hadith|tradition|report|narration) (?:like|similar)|(?:same|similar|previous|preceding) (?:hadith|tradition|report|narration)|this (?:hadith|tradition) (?:has|is|was)|as above/i;
/** A quotation, or a word that introduces how this narration differs. */
const CONTENT_PATTERN =
  /["“”]|:.|\b(?:except|add(?:s|ed|ition)|words?|mention(?:s|ed)?|said|says?|saying|saw|used to|(?:difference|variation) that)\b/i;

/** True when the English `text` only says that the preceding report has another chain. */
export function isCrossReference(text: string): boolean {
  const body = text.replace(NARRATOR_PATTERN, '');
  const [firstSentence = ''] = body.split(SENTENCE_END_PATTERN, 1);
  return (
    text.length <= MAX_CROSS_REFERENCE_LENGTH &&
    POINTER_PATTERN.test(firstSentence) &&
    !CONTENT_PATTERN.test(body)
  );
}
