import type { AnswerBlock } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';

function formatBlock(block: AnswerBlock, language: Language): string {
  if (block.type === 'paragraph') return block.text;
  if (block.type === 'step') return `${block.number.toLocaleString(language)}. ${block.text}`;
  return [block.arabicText, block.transliteration, block.translation].filter(Boolean).join('\n');
}

/** The plain text that streams, and that the first release of the app shows as the summary. */
export function formatBlocks(blocks: AnswerBlock[], language: Language): string {
  return blocks.map((block) => formatBlock(block, language)).join('\n\n');
}
