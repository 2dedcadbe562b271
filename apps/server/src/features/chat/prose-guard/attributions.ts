import { PROPHET_MARKER } from './formulas';
import { findSpans, maskSpans, type Span } from '@companion/text/spans';
import {
  APOSTROPHE,
  compileAllLanguages,
  compilePhrases,
  SOURCE_KINDS,
  VOCABULARIES,
  type SourceKind,
  type Vocabulary,
} from './vocabulary';

/** Words that ascribe a statement to scripture, such as "the Prophet taught". */
export interface Attribution extends Span {
  kind: SourceKind;
}

/** "Allah" occurs in much ordinary prose, so its verb must be near. */
const MAX_GAP_AFTER_ALLAH = 4;
const MAX_GAP_AFTER_LEAD_IN = 2;

const WORD = '(?:[^\\s,،;:.!?۔।"]|:(?=\\d))+';
const ASIDE = '\\s*[,،][^,،;:"]{1,80}[,،]';
const ELISION = `(?:[a-z]{1,2}(?:-|${APOSTROPHE}))?`;

/** "Allah" in "the Messenger of Allah" is not the speaker. */
const GENITIVE_PATTERN =
  /(?<=(?:messenger|prophet) of |(?:messager|envoye) d['’]|رسول )(?:allah|god|الله)/g;
const PARENTHESIS_PATTERN = /\([^()]*\)/g;
const MENTION_PATTERN = new RegExp(
  compileAllLanguages(({ sources }) => [...sources.quran, ...sources.hadith]),
);
const CONTINUATION_PATTERN = new RegExp(
  compileAllLanguages(({ continuations }) => continuations),
  'g',
);

function compileAttribution(vocabulary: Vocabulary, kind: SourceKind): RegExp {
  const { speechVerbs, reportVerbs, blockers, otherProphets } = vocabulary;
  const isAllah = kind === 'any';
  const source = compilePhrases(vocabulary.sources[kind]);
  const subject = kind === 'hadith' ? `(?:${source}|${PROPHET_MARKER})` : source;
  const verb = compilePhrases(isAllah ? speechVerbs : [...speechVerbs, ...reportVerbs]);
  const maxGap = Math.min(vocabulary.maxGap, isAllah ? MAX_GAP_AFTER_ALLAH : Infinity);
  const gapWord = `(?:\\s+(?!${compilePhrases([...blockers, ...otherProphets])})${WORD})`;
  const forms = [
    `${subject}${gapWord}{0,${maxGap}}?\\s+${ELISION}${verb}`,
    `${subject}${gapWord}{0,2}?${ASIDE}${gapWord}?\\s+${verb}`,
    `${compilePhrases(vocabulary.leadIns)}${gapWord}{0,${MAX_GAP_AFTER_LEAD_IN}}?(?:\\s+${ELISION}|${APOSTROPHE})${source}`,
    compilePhrases(vocabulary.phrases[kind]),
  ];
  const notDeniedBefore = `(?<!${compilePhrases(vocabulary.exemptionsBefore)}\\s${ELISION})`;
  const notDeniedAfter = `(?!\\s+${compilePhrases(vocabulary.exemptionsAfter)})`;
  return new RegExp(`${notDeniedBefore}(?:${forms.join('|')})${notDeniedAfter}`, 'g');
}

const ATTRIBUTION_PATTERNS = VOCABULARIES.flatMap((vocabulary) =>
  SOURCE_KINDS.map((kind) => ({ kind, pattern: compileAttribution(vocabulary, kind) })),
);

/** `previousKind` is that of the previous sentence's attribution, which a pronoun may continue. */
export function findAttributions(frame: string, previousKind?: SourceKind): Attribution[] {
  const text = maskSpans(frame, [
    ...findSpans(frame, PARENTHESIS_PATTERN),
    ...findSpans(frame, GENITIVE_PATTERN),
  ]);
  const patterns = previousKind
    ? [...ATTRIBUTION_PATTERNS, { kind: previousKind, pattern: CONTINUATION_PATTERN }]
    : ATTRIBUTION_PATTERNS;
  return patterns.flatMap(({ kind, pattern }) =>
    findSpans(text, pattern).map((span) => ({ ...span, kind })),
  );
}

export function mentionsScripture(frame: string): boolean {
  return MENTION_PATTERN.test(frame);
}
