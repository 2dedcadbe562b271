import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui';

export function RepeatBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const label = t('repeats', { count });
  return count === 1 ? (
    <Badge label={label} />
  ) : (
    <Badge label={label} tone="primary" icon={Repeat} />
  );
}
