import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder, type ContentState } from '../../../services/content';
import { Screen } from '../../../ui';

export function PlaceholderScreen({ state }: { state: ContentState<unknown> }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  return (
    <Screen title={t('title')}>
      <ContentPlaceholder state={state} />
    </Screen>
  );
}
