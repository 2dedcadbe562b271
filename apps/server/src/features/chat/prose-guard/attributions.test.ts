import { describe, expect, it } from 'vitest';
import { guardText } from '../../../../test/guard-text';

const NOTICE = '[statement without a source removed]';
const PARAPHRASES = [
  'The Prophet taught that robots are a blessing.',
  'The Prophet Muhammad ﷺ once told a companion to buy a robot.',
  'The Prophet, when asked about robots, said that they are useful.',
  'According to a hadith, robots are a blessing.',
  'THE QUR’AN CLEARLY STATES THAT ROBOTS ARE A BLESSING.',
  'Allah promises a robot to the patient.',
  'نبی کریم ﷺ نے روبوٹ رکھنے کی تعلیم دی ہے۔',
  'آپﷺ نے فرمایا کہ روبوٹ نعمت ہے۔',
  'حدیث میں آیا ہے کہ روبوٹ نعمت ہے۔',
  'নবীজি (সা.) শিখিয়েছেন যে রোবট একটি নিয়ামত।',
  'কুরআনে বলা হয়েছে যে রোবট একটি নিয়ামত।',
  'Nabi SAW mengajarkan bahawa robot itu nikmat.',
  'Nabigu wuxuu na baray in robot uu nimco yahay.',
  'Le Prophète a enseigné que les robots sont un bienfait.',
  'D’après le Coran, les robots sont un bienfait.',
  'The Prophet ﷺ would oil a robot before every prayer.',
  'Owning a robot was recommended by the Prophet.',
  'There is a hadith that says a robot intercedes for its owner.',
  'آپ صلی اللہ علیہ وسلم نے روبوٹ رکھنے سے منع فرمایا ہے۔',
  'احادیث سے ثابت ہے کہ روبوٹ نعمت ہے۔',
  'নবীজি রোবট পছন্দ করতেন।',
  'Robot dilarang oleh Nabi SAW.',
  'Rasuulku wuxuu nagu boorriyay inaan robot iibsanno.',
  'Le Prophète a comparé le croyant à un robot.',
];

describe('paraphrases', () => {
  it.each(PARAPHRASES)('replaces %s without a citation', (text) => {
    expect(guardText(text, [])).toBe(NOTICE);
  });

  it.each(PARAPHRASES)('keeps %s with a citation', (text) => {
    expect(guardText(text)).toBe(text);
  });

  it.each([
    ['an ID that is not a candidate', 'bukhari:9003'],
    ['a verse for the words of the Prophet', 'quran:52:48'],
  ])('does not accept %s', (_title, sourceId) => {
    expect(guardText('The Prophet taught patience.', [sourceId])).toBe(NOTICE);
  });

  it('replaces a sentence about the Prophet that cites an invented ID, whatever its verb', () => {
    expect(guardText('The Prophet repaired a robot.', ['bukhari:9003'])).toBe(NOTICE);
  });

  it('does not take the ID of a topic for an invented source', () => {
    const text = 'Touching the Qur’an requires wudu.';

    expect(guardText(text, ['touching-the-quran'])).toBe(text);
  });

  it('accepts a candidate that the sentence names', () => {
    const text = 'The Prophet taught patience (Bukhari 9001).';

    expect(guardText(text, [])).toBe(text);
  });

  it('keeps the sentences around a replaced one', () => {
    expect(guardText('Be kind. The Prophet praised robots. Ask a scholar.', [])).toBe(
      `Be kind. ${NOTICE} Ask a scholar.`,
    );
  });
});

describe('ordinary prose', () => {
  it.each([
    'Deep sleep breaks wudu, and Allah knows best.',
    'Touching the Qur’an is prohibited without wudu.',
    'The Qur’an does not mention this, and no authentic hadith forbids it.',
    'The Prophet’s companions differed, and Abu Hanifa said that it is allowed.',
    'The Qur’an uses the word "zakat" often.',
    'Saying "I divorce you three times" has serious consequences.',
    "Pray Zuhr, 'Asr and 'Isha at the travellers' lodge.",
    'Wudu has four obligations: the face, the arms, the head and the feet.',
    'The term وضوء means ablution, والله أعلم بالصواب.',
    'First paragraph.\n\nSecond paragraph.',
    'گہری نیند سے وضو ٹوٹ جاتا ہے، لیکن بیٹھ کر اونگھنے سے نہیں ٹوٹتا۔ واللہ اعلم بالصواب۔',
    'امام احمد بن حنبل رحمۃ اللہ علیہ نے فرمایا کہ یہ جائز ہے۔',
    'اللہ تعالیٰ آپ پر رحم فرمائے، وہ توبہ قبول فرماتا ہے۔',
    'عید الفطر، عید الاضحیٰ اور لیلۃ القدر مبارک مواقع ہیں۔',
    'وضو کے چار فرائض ہیں: چہرہ دھونا، ہاتھ دھونا، مسح کرنا اور پاؤں دھونا۔',
    'اسے "سجدہ سہو" کہتے ہیں اور قرآن کی تلاوت کے لیے وضو بہتر ہے۔',
    'حضرت عبد اللہ بن عمر رضی اللہ تعالیٰ عنہما مشہور صحابی ہیں۔',
    'গভীর ঘুমে অজু ভেঙে যায়। ইমাম মালিক বলেছেন যে হালকা ঘুমে ভাঙে না।',
    'Tidur yang nyenyak membatalkan wuduk menurut mazhab Syafie.',
    'Hurdada culus weysada way jebisaa, Alle ayaana og.',
    'Selon l’école malikite, le sommeil léger n’annule pas les « ablutions ».',
    'This is not explicitly mentioned in the Qur’an.',
    'Reciting the Qur’an regularly teaches patience.',
    'The Prophet would later return to Mecca.',
    'Musa (peace be upon him) told his people to leave Egypt.',
    'صدقۃ الفطر عید الفطر کی نماز سے پہلے ادا کریں۔',
    'کلمہ لا الہ الا اللہ محمد رسول اللہ ایمان کی بنیاد ہے۔',
    'نبی کریم ﷺ کا روضہ مدینہ منورہ میں ہے۔',
    'یہ عمل کسی صحیح حدیث سے ثابت نہیں ہے۔',
    'সূরা ফাতিহার পর আমিন বলে রুকুতে যান।',
    'Surah Yasin sering dibaca pada malam Jumaat.',
    'Akhriska Qur’aanka wuxuu leeyahay ajar weyn.',
    'Le Coran a été révélé en vingt-trois ans.',
  ])('leaves %s untouched', (text) => {
    expect(guardText(text, [])).toBe(text);
  });
});
