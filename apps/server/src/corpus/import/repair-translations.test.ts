import { describe, expect, it } from 'vitest';
import { repairBengali, repairUrdu } from './repair-translations';

describe('repairBengali', () => {
  it.each([
    ['edition numbers', 'পরীক্ষা। (আধুনিক প্রকাশনীঃ ১২, ইসলামিক ফাউন্ডেশনঃ)'],
    ['parallel narrations', 'পরীক্ষা। (১২, ৩৪; মুসলিম ৪/৩৫ হাঃ ৫৬) (ইসলামিক ফাউন্ডেশন ৭)'],
    ['a footnote marker', 'পরীক্ষা।[1]'],
    ['a leading number', '(…/...) পরীক্ষা।'],
    ['a chapter heading', '৫/১. শিরোনাম। ২৭. পরীক্ষা।'],
  ])('removes %s', (_, text) => {
    expect(repairBengali({ text, rowNumber: 27 })).toBe('পরীক্ষা।');
  });

  it('keeps the numbers of a list', () => {
    const text = 'দুটি কাজ (১) এক (২) দুই।';

    expect(repairBengali({ text, rowNumber: 27 })).toBe(text);
  });

  it('withholds a text whose chapter heading has no end', () => {
    expect(repairBengali({ text: '৫/১. শিরোনাম পরীক্ষা।', rowNumber: 27 })).toBe('');
  });
});

describe('repairUrdu', () => {
  it.each(['آزمائش ۱؎', '<عربی>آزمائش</عربی>'])('removes the marker from %s', (text) => {
    expect(repairUrdu({ text, rowNumber: 1 })).toBe('آزمائش');
  });
});
