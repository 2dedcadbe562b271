import { describe, expect, it } from 'vitest';
import { splitWords } from '@companion/text/split-words';
import { createWordTranslator } from './translate-words';

function translateText(text, language = 'en') {
  return createWordTranslator(language)(splitWords(text)).join(' ');
}

describe('createWordTranslator', () => {
  it.each([
    ['namaz', 'prayer'],
    ['solat', 'prayer'],
    ['Ṣalāh', 'prayer'],
    ['roza', 'fasting'],
    ['wudhu', 'wudu'],
    ['WUDOO’', 'wudu'],
    ['zakaah', 'zakat'],
    ['taraweeh', 'tarawih'],
  ])('reads the romanization %s as %s', (text, expected) => {
    expect(translateText(text)).toBe(expected);
  });

  it.each([
    ['en', 'ablutions'],
    ['ur', 'وُضُو'],
    ['bn', 'ওযুর'],
    ['ms', 'air sembahyang'],
    ['so', 'weysada'],
    ['fr', 'l’ablution'],
  ])('reads the %s word %s as wudu', (language, text) => {
    expect(translateText(text, language)).toBe('wudu');
  });

  it.each([
    ['fr', 'grandes ablutions', 'ghusl'],
    ['fr', 'règles du jeûne', 'rules fasting'],
    ['en', 'waiting period', 'iddah'],
  ])('prefers the %s phrase "%s" to its words', (language, text, expected) => {
    expect(translateText(text, language)).toBe(expected);
  });

  it.each(['40', '۴۰', '৪০'])('spells out the number %s', (text) => {
    expect(translateText(text)).toBe('forty');
  });

  it('does not read the parts of a verse reference as counts', () => {
    expect(translateText('3:40')).toBe('3:40');
  });

  it('reads decomposed accents like precomposed ones', () => {
    expect(translateText('prière'.normalize('NFD'), 'fr')).toBe('prayer');
  });

  it('does not read English contractions as Eid, illness or Hell', () => {
    expect(translateText('I’d I’ll he’ll')).toBe('i i he');
  });
});
