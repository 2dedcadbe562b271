import { describe, expect, it } from 'vitest';
import { detectQuestionIntent } from './question-intent';

describe('detectQuestionIntent', () => {
  it.each([
    'What time is Maghrib?',
    'prayer times today',
    'مغرب کا وقت کیا ہے؟',
    'aaj maghrib kitne baje hai',
    'মাগরিবের সময় কখন?',
    'Pukul berapa Maghrib?',
    'Waa goorma salaadda maqrib?',
    'À quelle heure est Maghrib ?',
  ])('reads "%s" as a question for the prayer times', (question) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'prayerTimes' });
  });

  it.each([
    'Which way is the Qibla?',
    'which way do I pray',
    'قبلہ کس طرف ہے؟',
    'কিবলা কোন দিকে?',
    'Di mana arah kiblat?',
    'Qibladu xaggee bay jirtaa?',
    'Où est la Qibla ?',
  ])('reads "%s" as a question for the Qibla', (question) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'qibla' });
  });

  it.each([
    'Is E472e halal?',
    'کیا E472e حلال ہے؟',
    'E472e কি হালাল?',
    'Adakah E472e halal?',
    'E472e ma xalaal baa?',
    'Le E472e est-il halal ?',
  ])('takes the ingredient out of "%s"', (question) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'ingredient', subject: 'E472e' });
  });

  it.each([
    'Kahf 10',
    'show me 18:10',
    'سورہ کہف آیت 10',
    'সূরা কাহফ আয়াত ১০',
    'Surah al-Kahfi ayat 10',
    'Suuradda Kahf aayadda 10',
    'sourate Kahf verset 10',
  ])('reads "%s" as a verse', (question) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'verse', ref: 'quran:18:10' });
  });

  it.each([
    ['dua before sleeping', 'before sleeping'],
    ['What should I say before sleeping?', 'before sleeping'],
    ['سونے سے پہلے کی دعا', 'سونے سے پہلے'],
    ['ঘুমানোর দোয়া', 'ঘুমানোর'],
    ['doa sebelum tidur', 'sebelum tidur'],
    ['ducada hurdada', 'hurdada'],
    ['invocation avant de dormir', 'avant dormir'],
  ])('takes the occasion out of "%s"', (question, subject) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'supplication', subject });
  });

  it.each([
    ['How do I pray?', 'prayer'],
    ['How do I pray the funeral prayer?', 'funeral'],
    ['نماز کیسے پڑھیں؟', 'prayer'],
    ['অজু করার নিয়ম', 'wudu'],
    ['cara mandi wajib', 'ghusl'],
    ['Sidee loo tukadaa?', 'prayer'],
    ['Comment faire les ablutions ?', 'wudu'],
  ])('reads "%s" as a question for the guide to %s', (question, act) => {
    expect(detectQuestionIntent(question)).toEqual({ kind: 'guide', act });
  });

  it.each([
    ['How much zakat do I owe on £8,000?', 'zakat'],
    ['زکوٰۃ کا حساب کیسے کریں', 'zakat'],
    ['My father left a wife and 2 sons. Who inherits?', 'inheritance'],
    ['pembahagian harta pusaka', 'inheritance'],
    ['Is this hadith authentic?', 'quoteCheck'],
    ['Ce hadith est-il authentique ?', 'quoteCheck'],
  ])('offers a tool for "%s"', (question, kind) => {
    expect(detectQuestionIntent(question)).toEqual({ kind });
  });

  it.each([
    'Can I pray Maghrib late?',
    'When does Isha end?',
    'What time is Maghrib in Tokyo?',
    'I do not pray on time',
    'I prayed facing the wrong qibla',
    'Explain Kahf 10',
    'What does 2:255 mean?',
    'How do I pray on a plane?',
    'Can I give zakat to my brother?',
    '',
  ])('finds no intent in "%s"', (question) => {
    expect(detectQuestionIntent(question)).toBeUndefined();
  });
});
