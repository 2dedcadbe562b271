import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState } from '../../ui';
import type { ContentState } from './use-content';

/** Stands where content will appear: a spinner, or the failure with a button to retry. */
export function ContentPlaceholder({ state }: { state: ContentState<unknown> }): ReactNode {
  const { t } = useTranslation(['content', 'common']);
  if (state.status !== 'failed') return <LoadingState />;
  return (
    <EmptyState icon={TriangleAlert} title={t('failure.title')} message={t('failure.message')}>
      <Button label={t('common:retry')} onPress={state.retry} />
    </EmptyState>
  );
}
