import { SCHOOLS } from '@companion/contracts/school';
import type { GuideLink } from '@companion/knowledge-base/guides/guide-schema';
import type { LocalizedStep } from '@companion/knowledge-base/guides/localized-guide';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsChildMode } from '../../../services/parent-gate';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { Badge, Button, Column, Notice, spacing, Text, useAnnouncement } from '../../../ui';
import { CitedSources } from '../adhkar';
import { RecitationCard } from './recitation-card';
import { SchoolRow } from './school-row';
import { StepIllustrations } from './step-illustrations';
import { StepPositions } from './step-positions';
import { useSchoolNames } from './use-school-names';

const LINK_ROUTES: Record<GuideLink, Href> = {
  wudu: '/guides/wudu',
  ghusl: '/guides/ghusl',
  fajr: '/guides/fajr',
  qibla: '/qibla',
  'after-prayer': '/adhkar/after-prayer',
};

export function StepView({ step }: { step: LocalizedStep }): ReactNode {
  const { t } = useTranslation('worship/guides');
  const formatSchoolNames = useSchoolNames();
  const showsAllSchools = useSettingValue(schoolSetting) === 'all';
  const isChildMode = useIsChildMode();
  const { title, text, rakahNumber, schools, recitations, link } = step;
  const recitationRefs = recitations.flatMap(({ supplication }) => supplication.ref ?? []);
  useAnnouncement(title);

  return (
    <Column gap="lg" style={{ padding: spacing.lg }}>
      <StepIllustrations step={step} />
      <Column gap="sm" align="flex-start">
        {rakahNumber !== undefined && <Badge tone="primary" label={t('rakah', { rakahNumber })} />}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{text}</Text>
      </Column>
      {showsAllSchools && schools.length < SCHOOLS.length && (
        <Notice tone="accent" message={t('onlySchools', { schools: formatSchoolNames(schools) })} />
      )}
      {recitations.map((recitation) => (
        <RecitationCard
          key={recitation.supplication.id}
          recitation={recitation}
          showsSchools={recitation.schools.length < schools.length}
        />
      ))}
      {link && !(isChildMode && link === 'qibla') && (
        <Button
          variant="secondary"
          label={t(`links.${link}`)}
          onPress={() => router.push(LINK_ROUTES[link])}
        />
      )}
      <StepPositions step={step} />
      <CitedSources refs={[...new Set([...step.refs, ...recitationRefs])]} />
      <SchoolRow />
    </Column>
  );
}
