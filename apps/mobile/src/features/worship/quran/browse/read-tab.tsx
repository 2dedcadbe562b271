import { SURAHS } from '@companion/scripture/surahs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Row, spacing } from '../../../../ui';
import { ContinueReadingCard } from '../continue-reading-card';
import { PlanRow } from '../plan/plan-row';
import { usePagination } from '../use-editions';
import { useSurahProgress } from '../use-surah-progress';
import { BrowseList } from './browse-list';
import { PartRow } from './part-row';
import { RecentPositions } from './recent-positions';
import { SurahRow } from './surah-row';

const UNITS = ['surah', 'juz', 'page'] as const;

export function ReadTab(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { completedNumbers } = useSurahProgress();
  const { juzStarts, pageStarts } = usePagination();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('surah');

  const header = (
    <Column gap="sm" style={{ marginBottom: spacing.md }}>
      <ContinueReadingCard />
      <RecentPositions />
      <PlanRow />
      <Row role="radiogroup" gap="sm" style={{ marginTop: spacing.sm }}>
        {UNITS.map((name) => (
          <Chip
            key={name}
            label={t(`units.${name}`)}
            isSelected={name === unit}
            onPress={() => setUnit(name)}
          />
        ))}
      </Row>
    </Column>
  );
  if (unit === 'surah') {
    return (
      <BrowseList
        data={SURAHS}
        renderItem={({ item }) => (
          <SurahRow surah={item} isCompleted={completedNumbers.has(item.number)} />
        )}
        ListHeaderComponent={header}
      />
    );
  }
  return (
    <BrowseList
      key={unit}
      data={unit === 'juz' ? juzStarts : pageStarts}
      renderItem={({ item, index }) => <PartRow unit={unit} number={index + 1} verseId={item} />}
      ListHeaderComponent={header}
    />
  );
}
