import { answerSchema } from '@companion/contracts/chat';
import { describe, expect, it } from 'vitest';
import { getTopic } from './bundled-library';
import { createTopicAnswer } from './topic-answer';
import { localizeTopic } from './topic-schema';

const NO_SOURCES = { quran: [], hadith: [] };

describe('createTopicAnswer', () => {
  it('pairs a translated position with its citation and its English text', () => {
    const topic = getTopic('fasting-forgetful-eating', 'ur');

    const answer = createTopicAnswer(topic, NO_SOURCES);

    expect(answerSchema.parse(answer)).toMatchObject({
      language: 'ur',
      isFromLibrary: true,
      schools: { hanafi: topic.text.positions.hanafi },
      schoolSources: {
        hanafi: {
          page: topic.positions.hanafi.citation.page,
          englishText: topic.positions.hanafi.text,
        },
      },
    });
  });

  it('marks a topic without a translation as English', () => {
    const topic = localizeTopic(getTopic('wudu-sleep', 'en'), 'so', {});

    expect(createTopicAnswer(topic, NO_SOURCES)).toMatchObject({
      language: 'en',
      summary: topic.summary,
    });
  });

  it('gives a topic of belief no positions', () => {
    expect(createTopicAnswer(getTopic('belief-angels', 'en'), NO_SOURCES)).toMatchObject({
      isOutsideFiqh: true,
      schools: { hanafi: '' },
      schoolSources: { hanafi: null },
    });
  });
});
