import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

interface FailureViewProps {
  kind: 'database' | 'reset' | 'screen';
  onRetry: () => void;
}

export function FailureView({ kind, onRetry }: FailureViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t(`failures.${kind}.title`)}
      message={t(`failures.${kind}.message`)}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function RouteErrorBoundary({ retry }: { retry: () => Promise<void> }): ReactNode {
  return <FailureView kind="screen" onRetry={() => void retry()} />;
}
