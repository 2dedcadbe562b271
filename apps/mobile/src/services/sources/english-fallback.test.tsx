import { getQuranEvidence, getTranslatedVerses } from '@companion/scripture/quran-text';
import { SURAHS } from '@companion/scripture/surahs';
import { formatVerseRef } from '@companion/scripture/verse-ids';
import { render, screen } from '@testing-library/react-native';
import { createNodeBundledContent } from '../../../test/node-bundled-content';
import { LanguageProvider } from '../../i18n/language-context';
import { DependenciesContext } from '../../ports/dependencies';
import { QuranEvidenceCard } from './quran-evidence-card';

it('replaces a stored text of a withheld verse with the English', () => {
  const verses = SURAHS.flatMap(({ number }) => getTranslatedVerses(number, 'bn'));
  const ref = formatVerseRef(verses.indexOf('') + 1);

  render(
    <DependenciesContext value={{ bundledContent: createNodeBundledContent() }}>
      <LanguageProvider language="bn">
        <QuranEvidenceCard evidence={{ ...getQuranEvidence(ref, 'bn'), text: 'ভুল' }} />
      </LanguageProvider>
    </DependenciesContext>,
  );

  expect(screen.queryByText('ভুল')).toBeNull();
  expect(screen.getByText(getQuranEvidence(ref, 'en').text)).toBeOnTheScreen();
});
