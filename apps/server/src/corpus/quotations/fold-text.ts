import { foldCharacters } from '@companion/scripture/fold-characters';

const APOSTROPHE_PATTERN = /['’‘`ʿʾ]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]/gu;

const foldedCodesByCode = new Array<number[] | undefined>(0x10000);

/**
 * Folds case, marks and letter variants, and turns punctuation into spaces. Start-up folds 50
 * million characters, so each distinct character is folded once and then looked up.
 */
export function foldText(text: string): string {
  const codes: number[] = [];
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const foldedCodes = (foldedCodesByCode[code] ??= getFoldedCodes(text.charAt(index)));
    for (const foldedCode of foldedCodes) codes.push(foldedCode);
  }
  return Buffer.from(new Uint16Array(codes).buffer).toString('utf16le');
}

function getFoldedCodes(character: string): number[] {
  return foldCharacters(character)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .split('')
    .map((foldedCharacter) => foldedCharacter.charCodeAt(0));
}
