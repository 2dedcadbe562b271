import { HADITH_COLLECTIONS, type HadithCollection } from '../source-ref';
import type { HadithReference, Reference } from './reference';
import type { TokenReader } from './token-reader';
import { findTitleKey } from './vocabulary';

const MAX_DIGIT_COUNT = 5;
/** "Ahmad" is also a person, and "hadith" can precede a count, so a shorter number needs a label. */
const MIN_UNLABELLED_DIGIT_COUNT = 3;

function readCollection(reader: TokenReader): HadithCollection | undefined {
  const key = reader.readPhrase((words) => findTitleKey('collections', words));
  return HADITH_COLLECTIONS.find((collection) => collection === key);
}

/** Reads "6018", "6,018" or "6 018". */
function readGroupedNumber(reader: TokenReader): number | undefined {
  const number = reader.readNumber(MAX_DIGIT_COUNT);
  if (number === undefined || number > 9) return number;
  const lastGroup = reader.tryRead(() => {
    reader.readJoiner(',.٬');
    return reader.peekToken()?.text.length === 3 ? reader.readNumber(3) : undefined;
  });
  return lastGroup === undefined ? number : number * 1000 + lastGroup;
}

/** Reads the letter of "376c", or of "376 c" at the end of a clause. */
function readNarrationLetter(reader: TokenReader): string {
  const token = reader.peekToken();
  const endsClause = !reader.peekToken(1) || reader.isSymbolAt(1, '?.,)');
  if (!token || !/^[a-z]$/.test(token.text) || !(token.isAttached || endsClause)) return '';
  reader.skipToken();
  return token.text;
}

function readHadithNumber(
  reader: TokenReader,
  collection: HadithCollection | undefined,
): HadithReference | undefined {
  const digits = readGroupedNumber(reader);
  if (digits === undefined || reader.isAfterQuantity()) return undefined;
  const number = `${digits}${readNarrationLetter(reader)}`;
  return { kind: 'hadith', collection, number, isAmbiguous: reader.isAfterPossibleCount() };
}

/** Reads "Book 2, Hadith 13", "2:13" or "1/234". The corpus does not record books or pages. */
function readCompoundNumber(reader: TokenReader): Reference[] | undefined {
  const hasVolumeWord = reader.readLabels('volumeWords');
  if (reader.readNumber(MAX_DIGIT_COUNT) === undefined) return undefined;
  if (!hasVolumeWord && !reader.isBeforeJoiner(':/')) return undefined;
  while (reader.readJoiner(':/')) reader.skipToken();
  return [{ kind: 'unresolved' }];
}

/** "Bukhari (810-870)" */
function isBeforeLifespan(reader: TokenReader): boolean {
  return reader.isSymbolAt(0, '(') && reader.isSymbolAt(2, '-');
}

/** "Bukhari, hadith no. 1", "Bukhari 1 and 2" */
export function readCollectionAndNumbers(reader: TokenReader): Reference[] | undefined {
  // In "I am Muslim, 19", the word names a person.
  const isPerson = reader.isAfterListed('wordsBeforePerson') && !reader.isSymbolAt(-1, '([');
  const collection = readCollection(reader);
  if (!collection || (isPerson && collection === 'muslim') || isBeforeLifespan(reader))
    return undefined;

  reader.skipSeparators();
  reader.tryRead(() => {
    reader.readListed('genitiveWords');
    return reader.readLabels('numberWords') || undefined;
  });
  const compoundNumber = reader.tryRead(readCompoundNumber);
  if (compoundNumber) return compoundNumber;

  const first = readHadithNumber(reader, collection);
  return (
    first && [
      { ...first, isAmbiguous: first.isAmbiguous && collection === 'muslim' },
      ...reader.readListItems(() => readHadithNumber(reader, collection)),
    ]
  );
}

/** "malik:1". Without the colon, "Malik" names the imam. */
export function readCanonicalHadithRef(reader: TokenReader): Reference[] | undefined {
  const collection = reader.readPhrase((words) =>
    HADITH_COLLECTIONS.find((id) => id === words.join(' ')),
  );
  if (!collection || !reader.readJoiner(':')) return undefined;
  const reference = readHadithNumber(reader, collection);
  return reference && [{ ...reference, isAmbiguous: false }];
}

/** "hadith 1 of Sahih al-Bukhari", "hadith no. 6018" */
export function readNumberAndCollection(reader: TokenReader): Reference[] | undefined {
  const hasHadithWord = reader.isBeforeListed('hadithWords');
  const reference = reader.readLabels('numberWords') && readHadithNumber(reader, undefined);
  if (!reference) return undefined;

  const collection = reader.tryRead(() => {
    reader.readListed('genitiveWords');
    reader.readLabels('titleWords');
    return readCollection(reader);
  });
  if (collection) return [{ ...reference, collection, isAmbiguous: false }];
  const isAmbiguous = reference.number.length < MIN_UNLABELLED_DIGIT_COUNT;
  return hasHadithWord ? [{ ...reference, isAmbiguous }] : undefined;
}

/** "Musnad Ahmad 9001", "Bayhaqi 2/13" */
export function readOtherCollection(reader: TokenReader): Reference[] | undefined {
  if (!reader.readListed('otherCollections') || isBeforeLifespan(reader)) return undefined;
  reader.skipSeparators();
  const isLabelled = reader.readLabels('numberWords');
  const compoundNumber = reader.tryRead(readCompoundNumber);
  if (compoundNumber) return compoundNumber;

  const number = readHadithNumber(reader, undefined)?.number;
  if (!number) return undefined;
  return isLabelled || number.length >= MIN_UNLABELLED_DIGIT_COUNT
    ? [{ kind: 'unresolved' }]
    : undefined;
}
