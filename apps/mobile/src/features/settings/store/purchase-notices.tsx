import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, type IconGlyph, type Tone } from '../../../ui';
import { countCreditedGems, type PurchaseResult } from './purchase-result';

const APPEARANCES: Record<PurchaseResult['status'], { tone: Tone; icon?: IconGlyph }> = {
  credited: { tone: 'success', icon: CircleCheck },
  pending: { tone: 'warning', icon: Clock },
  unverified: { tone: 'warning', icon: Clock },
  rejected: { tone: 'danger', icon: CircleAlert },
  failed: { tone: 'danger', icon: CircleAlert },
  settled: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
  nothing_to_restore: { tone: 'neutral' },
};

interface PurchaseNoticesProps {
  results: PurchaseResult[];
  onRetryVerification: () => void;
}

/** One notice for each distinct status among `results`. */
export function PurchaseNotices({ results, onRetryVerification }: PurchaseNoticesProps): ReactNode {
  const { t } = useTranslation(['settings/store', 'common']);
  const statuses = [...new Set(results.map(({ status }) => status))];
  const gems = countCreditedGems(results);

  return statuses.map((status) => (
    <Notice key={status} message={t(`results.${status}`, { gems })} {...APPEARANCES[status]}>
      {status === 'unverified' && (
        <Button label={t('common:retry')} onPress={onRetryVerification} />
      )}
    </Notice>
  ));
}
