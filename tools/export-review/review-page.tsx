import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SCHOOLS, type School } from '@companion/contracts/school';
import type { Citation } from '@companion/knowledge-base/citation';
import { getManualTitle } from '@companion/knowledge-base/manuals';
import type { Position } from '@companion/knowledge-base/position';
import {
  listTopicRefs,
  SUBJECTS,
  type LocalizedTopic,
  type Subject,
} from '@companion/knowledge-base/topic-schema';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { computeSourceHash } from '../generate/library/source-hash';
import type { PagesByManual } from '../verify-content/manual-pages';
import { findCitedPassage, type PassageWord } from './cited-passage';

const VERDICTS = ['Correct', 'Lacks a condition', 'Wrong', 'Not in this passage'];
const SCHOOL_NAMES: Record<School, string> = {
  hanafi: 'Hanafi',
  maliki: 'Maliki',
  shafii: 'Shafi’i',
  hanbali: 'Hanbali',
};

function readAsset(fileName: string): { __html: string } {
  return { __html: readFileSync(path.join(import.meta.dirname, fileName), 'utf8') };
}

function Words({ words }: { words: PassageWord[] }): ReactNode {
  return (
    <p lang="ar" dir="rtl">
      {words.map(({ text, isHighlighted }, index) =>
        isHighlighted ? <mark key={index}>{text} </mark> : `${text} `,
      )}
    </p>
  );
}

function CollapsedWords({ label, words }: { label: string; words: PassageWord[] }): ReactNode {
  if (words.length === 0) return null;
  return (
    <details>
      <summary>{label}</summary>
      <Words words={words} />
    </details>
  );
}

function Passage({ citation, pages }: { citation: Citation; pages: PagesByManual }): ReactNode {
  const { work, volume, page, endPage } = citation;
  const { before, excerpt, after } = findCitedPassage(citation, pages);
  return (
    <blockquote>
      <cite>
        {getManualTitle(work)} {volume}:{page}
        {endPage && `–${endPage}`}
      </cite>
      <CollapsedWords label="Earlier on the page" words={before} />
      <Words words={excerpt} />
      <CollapsedWords label="Later on the page" words={after} />
    </blockquote>
  );
}

interface StatementProps {
  topic: LocalizedTopic;
  part: School | 'summary';
  englishText: string;
  translatedText: string | undefined;
}

/** The field names include a hash of the text, so that a mark does not outlive a correction. */
function Statement({ topic, part, englishText, translatedText }: StatementProps): ReactNode {
  const name = `${topic.id}/${part}/${topic.language}/${computeSourceHash(translatedText ?? englishText)}`;
  return (
    <>
      <p>{englishText}</p>
      {topic.language !== 'en' && (
        <p lang={topic.language} dir="auto">
          {translatedText}
        </p>
      )}
      <fieldset aria-label="Your verdict">
        {VERDICTS.map((verdict) => (
          <label key={verdict}>
            <input type="radio" name={`${name}/verdict`} value={verdict} /> {verdict}
          </label>
        ))}
        <textarea
          name={`${name}/note`}
          aria-label="Correction"
          placeholder="Correction"
          dir="auto"
          rows={1}
        />
      </fieldset>
    </>
  );
}

interface TopicProps {
  topic: LocalizedTopic;
  pages: PagesByManual;
}

function PositionRow({
  topic,
  pages,
  school,
  position,
}: TopicProps & { school: School; position: Position }): ReactNode {
  return (
    <section>
      <div>
        <h3>
          {SCHOOL_NAMES[school]} <small>{position.basis}</small>
        </h3>
        <Statement
          topic={topic}
          part={school}
          englishText={position.text}
          translatedText={topic.text.positions?.[school]}
        />
      </div>
      {position.basis !== 'unsourced' && <Passage citation={position.citation} pages={pages} />}
    </section>
  );
}

function TopicArticle({ topic, pages }: TopicProps): ReactNode {
  const { id, title, summary, positions, isAgreed } = topic;
  return (
    <article id={id}>
      <h2>{title}</h2>
      <small>
        {[id, ...listTopicRefs(topic), isAgreed && 'shown as agreed by all four schools']
          .filter(Boolean)
          .join(' · ')}
      </small>
      <Statement
        topic={topic}
        part="summary"
        englishText={summary}
        translatedText={topic.text.summary}
      />
      {positions &&
        SCHOOLS.map((school) => (
          <PositionRow
            key={school}
            topic={topic}
            pages={pages}
            school={school}
            position={positions[school]}
          />
        ))}
    </article>
  );
}

/** Returns a self-contained HTML page, which works offline. */
export function renderReviewPage(
  subject: Subject,
  topics: LocalizedTopic[],
  pages: PagesByManual,
): string {
  const title = `Library review: ${subject}`;
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={readAsset('review-page.css')} />
      </head>
      <body>
        <header>
          <h1>{title}</h1>
          <button type="button">Download my marks</button>
        </header>
        <p>
          An AI model wrote these {topics.length} topics. Please compare each position with the
          passage beside it, where the words that locate the ruling are highlighted and ⁂ starts the
          lower text of a page. “Inferred” applies the passage to a case that it does not mention.
          Your marks stay in this browser: download them and send us the file.
        </p>
        <nav>
          {SUBJECTS.map((name) => (
            <a key={name} href={`${name}.html`}>
              {name}
            </a>
          ))}
        </nav>
        <form>
          {topics.map((topic) => (
            <TopicArticle key={topic.id} topic={topic} pages={pages} />
          ))}
        </form>
        <small>The Arabic passages are from OpenITI, under CC BY-NC-SA 4.0.</small>
        <script dangerouslySetInnerHTML={readAsset('review-marks.js')} />
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
