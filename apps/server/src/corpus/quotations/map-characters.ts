/**
 * Returns a function that applies `mapCharacter` to every UTF-16 code unit of a text. Start-up maps
 * 50 million characters, so the result for each distinct character is cached.
 */
export function createCharacterMapper(
  mapCharacter: (character: string) => string,
): (text: string) => string {
  const mappedCodesByCode = new Array<number[] | undefined>(0x10000);
  const getMappedCodes = (character: string): number[] =>
    mapCharacter(character)
      .split('')
      .map((mappedCharacter) => mappedCharacter.charCodeAt(0));

  return (text) => {
    const codes: number[] = [];
    for (let index = 0; index < text.length; index += 1) {
      const code = text.charCodeAt(index);
      const mappedCodes = (mappedCodesByCode[code] ??= getMappedCodes(text.charAt(index)));
      for (const mappedCode of mappedCodes) codes.push(mappedCode);
    }
    return Buffer.from(new Uint16Array(codes).buffer).toString('utf16le');
  };
}
