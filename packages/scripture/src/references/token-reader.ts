import { tokenizeText, type Token } from './tokenize';
import { isListedPhrase, type WordListName } from './vocabulary';

/** The longest title in the vocabulary is "verse of the throne". */
const MAX_PHRASE_WORD_COUNT = 4;
/** Recitations, rak'ahs and heirs are usually counted in numbers up to this. */
const MAX_USUAL_COUNT = 10;
/** These two bounds keep the parser linear on repetitive input. */
const MAX_LABEL_COUNT = 3;
const MAX_LIST_ITEM_COUNT = 20;
const SEPARATORS = ',،.:([-°';

/** A cursor over a text. Each `read` method advances only when it finds what it reads. */
export class TokenReader {
  private readonly tokens: Token[];
  private index = 0;

  constructor(text: string) {
    this.tokens = tokenizeText(text);
  }

  peekToken(offset = 0): Token | undefined {
    return this.tokens[this.index + offset];
  }

  skipToken(): void {
    this.index += 1;
  }

  /** Restores the position when `read` returns undefined. */
  tryRead<Result>(read: (reader: TokenReader) => Result | undefined): Result | undefined {
    const startIndex = this.index;
    const result = read(this);
    if (result === undefined) this.index = startIndex;
    return result;
  }

  readNumber(maxDigitCount: number): number | undefined {
    const token = this.peekToken();
    if (token?.type !== 'number' || token.text.length > maxDigitCount) return undefined;
    this.skipToken();
    return Number(token.text);
  }

  isSymbolAt(offset: number, symbols: string): boolean {
    const token = this.peekToken(offset);
    return token?.type === 'symbol' && symbols.includes(token.text);
  }

  readSymbol(symbols: string): boolean {
    const isFound = this.isSymbolAt(0, symbols);
    if (isFound) this.skipToken();
    return isFound;
  }

  /** True before one of `symbols` that joins two numbers without a space, as in "2.255". */
  isBeforeJoiner(symbols: string): boolean {
    const [symbol, next] = [this.peekToken(), this.peekToken(1)];
    const isJoined = symbol?.isAttached === true && next?.isAttached === true;
    return isJoined && next.type === 'number' && this.isSymbolAt(0, symbols);
  }

  readJoiner(symbols: string): boolean {
    return this.isBeforeJoiner(symbols) && this.readSymbol(symbols);
  }

  skipSeparators(): void {
    while (this.isSymbolAt(0, SEPARATORS)) this.skipToken();
  }

  /** Reads the longest run of words for which `findValue` has a result. */
  readPhrase<Value>(findValue: (words: string[]) => Value | undefined): Value | undefined {
    const words: string[] = [];
    for (const token of this.tokens.slice(this.index, this.index + MAX_PHRASE_WORD_COUNT)) {
      if (token.type !== 'word') break;
      words.push(token.text);
    }
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const value = findValue(words.slice(0, wordCount));
      if (value === undefined) continue;
      this.index += wordCount;
      return value;
    }
    return undefined;
  }

  readListed(listName: WordListName): boolean {
    return this.readPhrase((words) => isListedPhrase(listName, words) || undefined) ?? false;
  }

  /** Reads each following phrase of the list with its separators, as in "hadith no. ". */
  readLabels(listName: WordListName): boolean {
    let labelCount = 0;
    while (labelCount < MAX_LABEL_COUNT && this.readListed(listName)) {
      this.skipSeparators();
      labelCount += 1;
    }
    return labelCount > 0;
  }

  /** True before a listed phrase, also across a hyphen: "20-year-old". */
  isBeforeListed(listName: WordListName): boolean {
    const startIndex = this.index;
    this.readSymbol('-');
    const isFound = this.readListed(listName);
    this.index = startIndex;
    return isFound;
  }

  /** True after a listed phrase of one or two words, also across an opening bracket. */
  isAfterListed(listName: WordListName): boolean {
    const endIndex = this.isSymbolAt(-1, '([') ? this.index - 1 : this.index;
    const words = this.tokens.slice(Math.max(0, endIndex - 2), endIndex).map(({ text }) => text);
    return isListedPhrase(listName, words) || isListedPhrase(listName, words.slice(-1));
  }

  /** Searches the whole text. */
  containsListed(listName: WordListName): boolean {
    return this.tokens.some(
      ({ type, text }) => type === 'word' && isListedPhrase(listName, [text]),
    );
  }

  /** True when the number just read is a quantity or part of another number: "3 times", "2.5". */
  isAfterQuantity(): boolean {
    return this.isBeforeListed('countedNouns') || this.isBeforeJoiner(':./');
  }

  /** True when the number just read could count a noun that `countedNouns` lacks. */
  isAfterPossibleCount(): boolean {
    const isSmall = Number(this.peekToken(-1)?.text) <= MAX_USUAL_COUNT;
    return isSmall && this.peekToken()?.type === 'word' && !this.isBeforeListed('conjunctions');
  }

  /** Reads the further items of a list: ", 2 and 3". */
  readListItems<Item>(readItem: () => Item | undefined): Item[] {
    const readNextItem = (): Item | undefined => {
      const hasComma = this.readSymbol(',،&');
      return this.readListed('conjunctions') || hasComma ? readItem() : undefined;
    };
    const items: Item[] = [];
    while (items.length < MAX_LIST_ITEM_COUNT) {
      const item = this.tryRead(readNextItem);
      if (!item) break;
      items.push(item);
    }
    return items;
  }
}
