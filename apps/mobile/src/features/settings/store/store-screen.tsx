import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_GRANT_GEMS, GemIcon, useWallet } from '../../../services/wallet';
import {
  Button,
  Column,
  HeroPanel,
  ListGroup,
  LoadingState,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  LiveText,
} from '../../../ui';
import { GemOfferRow } from './gem-offer-row';
import { GemUses } from './gem-uses';
import { PurchaseNotices } from './purchase-notices';
import { useCheckout } from './use-checkout';
import { useGemOffers } from './use-gem-offers';

function Store({ gems, purchaseCount }: { gems: number; purchaseCount: number }): ReactNode {
  const { t } = useTranslation(['settings/store', 'common']);
  const { required, restore } = useLocalSearchParams<{ required?: string; restore?: string }>();
  const { offers, reloadOffers } = useGemOffers();
  const { state, results, buyProduct, restorePurchases } = useCheckout(purchaseCount);
  const missingGems = Number(required ?? 0) - gems;

  const startRestore = useEffectEvent(restorePurchases);
  useEffect(() => {
    if (restore) startRestore();
  }, [restore]);

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <PurchaseNotices results={results} onRetryVerification={restorePurchases} />
          <Button
            variant="plain"
            label={t('restore')}
            isLoading={state.status === 'restoring'}
            isDisabled={state.status === 'buying'}
            onPress={restorePurchases}
          />
        </>
      }
    >
      <HeroPanel>
        <Row gap="lg">
          <GemIcon size={56} />
          <Column gap="none" fills>
            <LiveText variant="title" scale={1.15} color="onHero">
              {t('common:gems', { count: gems })}
            </LiveText>
            <Text variant="caption" color="onHeroMuted">
              {t('dailyGrant', { gems: DAILY_GRANT_GEMS })}
            </Text>
          </Column>
        </Row>
      </HeroPanel>
      {missingGems > 0 && (
        <Notice
          tone="warning"
          title={t('shortfall', { count: missingGems })}
          message={t('shortfallHint')}
        />
      )}
      <Section title={t('packs.title')}>
        {!offers && <LoadingState />}
        {offers?.length === 0 && (
          <Notice message={t('packs.unavailable')}>
            <Button label={t('common:retry')} onPress={reloadOffers} />
          </Notice>
        )}
        {offers && offers.length > 0 && (
          <ListGroup>
            {offers.map((offer, index) => (
              <GemOfferRow
                key={offer.productId}
                offer={offer}
                tier={index + 1}
                isLoading={state.status === 'buying' && state.productId === offer.productId}
                isDisabled={state.status !== 'idle'}
                onBuy={() => buyProduct(offer.productId)}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      <GemUses />
    </Screen>
  );
}

/** `?required=5` explains a blocked action that costs 5 gems; `?restore=1` starts a restore. */
export function StoreScreen(): ReactNode {
  const wallet = useWallet();
  if (!wallet) return <LoadingState />;
  return <Store gems={wallet.gems} purchaseCount={wallet.purchases.length} />;
}
