import type { GuideId } from '@companion/knowledge-base/guides/guide-schema';
import type { GuideSummary, LocalizedStep } from '@companion/knowledge-base/guides/localized-guide';
import { useLanguage } from '../../../i18n/language-context';
import { useContent, type ContentState } from '../../../services/content';

export function useGuideSummaries(): ContentState<GuideSummary[]> {
  return useContent(`worship/${useLanguage()}/guides`);
}

export function useGuideSteps(guideId: GuideId): ContentState<LocalizedStep[]> {
  return useContent(`worship/${useLanguage()}/steps/${guideId.replaceAll('-', '_')}`);
}
