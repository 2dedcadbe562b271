/** Collapses white space. A name of only invisible characters becomes empty. */
export function normalizeName(text: string): string {
  const hasVisibleCharacter = /[^\s\p{Cf}]/u.test(text);
  return hasVisibleCharacter ? text.replace(/\s+/g, ' ').trim() : '';
}
