/** One loader per surah. A loader evaluates that surah's JSON module on its first call. */
type SurahTable = readonly (() => readonly string[])[];

export function loadSurah(table: SurahTable, surahNumber: number): readonly string[] {
  const loadVerses = table[surahNumber - 1];
  if (!loadVerses)
    throw new RangeError(`surahNumber must be 1-${table.length}, received ${surahNumber}`);
  return loadVerses();
}
