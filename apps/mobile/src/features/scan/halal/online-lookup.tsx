import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestErrorCode } from '../../../services/requests';
import { Button, Notice, Text } from '../../../ui';
import { useOnlineLookup } from './use-online-lookup';

type FailureKey = 'offline' | 'rate_limited' | 'not_found' | 'no_ingredients' | 'other';

function getFailureKey(code: RequestErrorCode): FailureKey {
  return code === 'offline' || code === 'rate_limited' ? code : 'other';
}

interface OnlineLookupProps {
  barcode: string;
  startsOnMount: boolean;
}

export function OnlineLookup({ barcode, startsOnMount }: OnlineLookupProps): ReactNode {
  const { t } = useTranslation('scan/halal');
  const { state, start } = useOnlineLookup(barcode);
  const startLookup = useEffectEvent(() => start());
  useEffect(() => {
    if (startsOnMount) startLookup();
  }, [startsOnMount]);

  let failureKey: FailureKey | undefined;
  if (state.status === 'error') failureKey = getFailureKey(state.code);
  if (state.status === 'success' && state.output !== 'saved') failureKey = state.output;

  return (
    <>
      {failureKey && (
        <Notice
          tone="warning"
          icon={SearchX}
          title={t(`lookup.failures.${failureKey}`)}
          message={t('lookup.fallback')}
        />
      )}
      <Button
        variant="secondary"
        icon={Globe}
        label={t('lookup.start')}
        isLoading={state.status === 'pending'}
        onPress={() => start()}
      />
      <Text variant="caption" color="textMuted" isCentered>
        {t('lookup.privacy')}
      </Text>
    </>
  );
}
