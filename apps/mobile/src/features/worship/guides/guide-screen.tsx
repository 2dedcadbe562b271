import type { GuideSummary } from '@companion/knowledge-base/guides/localized-guide';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../services/content';
import { Screen } from '../../../ui';
import { GuidePager } from './guide-pager';
import { useGuideSteps, useGuideSummaries } from './use-guides';

function GuideContent({ guide }: { guide: GuideSummary }): ReactNode {
  const steps = useGuideSteps(guide.id);
  if (steps.status === 'ready') return <GuidePager title={guide.title} allSteps={steps.value} />;
  return (
    <Screen title={guide.title}>
      <ContentPlaceholder state={steps} />
    </Screen>
  );
}

export function GuideScreen(): ReactNode {
  const { t } = useTranslation('worship/guides');
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const guides = useGuideSummaries();
  if (guides.status !== 'ready') {
    return (
      <Screen title={t('title')}>
        <ContentPlaceholder state={guides} />
      </Screen>
    );
  }
  const guide = guides.value.find(({ id }) => id === guideId);
  return guide ? <GuideContent key={guideId} guide={guide} /> : <Redirect href="/guides" />;
}
