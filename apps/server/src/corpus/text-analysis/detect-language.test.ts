import { describe, expect, it } from 'vitest';
import { detectLanguage } from './detect-language';

describe('detectLanguage', () => {
  it.each([
    ['en', 'fr', 'Can I pray with back pain?'],
    ['fr', 'en', 'Puis-je manger du pain ?'],
    ['ms', 'en', 'Bolehkah saya minum air?'],
    ['so', 'en', 'Hurdadu ma jabisaa weysada?'],
    ['ur', 'en', 'kya sone se wuzu toot jata hai'],
    ['ur', 'bn', 'نماز کا طریقہ کیا ہے؟'],
    ['bn', 'ur', 'নামাজের নিয়ম কী?'],
  ])('detects %s when the interface is in %s', (expectedLanguage, interfaceLanguage, text) => {
    expect(detectLanguage(text, interfaceLanguage)).toBe(expectedLanguage);
  });

  it('falls back to the interface language for unknown words', () => {
    expect(detectLanguage('qwerty', 'so')).toBe('so');
  });
});
