import type { Language } from '@companion/contracts/language';

/** Each pattern stops before the last narrator, who may be the speaker. */
const CHAIN_PATTERNS: Partial<Record<Language, RegExp>> = {
  // Only the Muwatta's English has chains: "Yahya related to me from Malik from Nafi that".
  en: /^[^.:"]{0,20}related to me (?:from (?:(?! that )[^.:"])+? )+(?=from )/,
  // The Bengali of Muslim names the first narrators, and replaces those in between by dots.
  bn: /^[^।]{0,250}?\) ?\.{3,} */,
  // The Urdu has whole chains, up to the first clause that blesses a companion or the Prophet.
  ur: /^[^"“«]{0,600}?، *(?=[^،]*(?:رضی|صلی)[\s\u200c]*اللہ)/,
};
const URDU_BLESSING_PATTERN = /(?:رضی|صلی)[\s\u200c]*اللہ|ﷺ/;

/** For previews. Replaces the chain of narrators that opens a translation by an ellipsis. */
export function elideChain(text: string, language: Language): string {
  const chain = CHAIN_PATTERNS[language]?.exec(text)?.[0];
  if (chain === undefined || URDU_BLESSING_PATTERN.test(chain)) return text;
  return `… ${text.slice(chain.length)}`;
}
