import { expect, it } from 'vitest';
import { expandHonorifics } from './expand-honorifics';

it.each([
  ['en', 'Muhammad\u00a0ﷺ smiled.', 'Muhammad (peace and blessings be upon him) smiled.'],
  ['ur', 'نبیﷺ اور آپ ﷺ', 'نبی صلی اللہ علیہ وسلم اور آپ صلی اللہ علیہ وسلم'],
  ['bn', 'নবী ﷺ', 'নবী সাল্লাল্লাহু আলাইহি ওয়া সাল্লাম'],
  ['bn', 'নূহ (আ.) বললেন', 'নূহ আলাইহিস সালাম বললেন'],
  ['ms', 'Nabi ﷺ.', 'Nabi sallallahu alaihi wasallam.'],
  ['so', 'Nabigu ﷺ', 'Nabigu (sallallaahu calayhi wa sallam)'],
  ['fr', 'Le Prophète ﷺ', 'Le Prophète (paix et bénédictions sur lui)'],
])('writes out the %s honorific in "%s"', (language, text, expectedText) => {
  expect(expandHonorifics(text, language)).toBe(expectedText);
});
