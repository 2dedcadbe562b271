import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import { SourceCard } from '../../../services/sources';
import {
  HeroPanel,
  Icon,
  IconButton,
  LiveText,
  Row,
  Text,
  useFailureToast,
  useShareView,
} from '../../../ui';
import type { Affirmation } from './affirmation-schema';
import { EMOTION_ICONS } from './emotion-icons';
import { FavouriteButton } from './favourite-button';
import { useAttribution } from './use-attribution';

export function AffirmationDetail({ affirmation }: { affirmation: Affirmation }): ReactNode {
  const { t } = useTranslation('worship/affirmations');
  const language = useLanguage();
  const { sharing } = useDependencies();
  const showFailure = useFailureToast();
  const attribution = useAttribution(affirmation);
  const cardRef = useRef<View>(null);
  const shareImage = useShareView(cardRef, 'affirmation.png');
  const { id, emotion, text, ref: sourceRef } = affirmation;

  async function shareText(): Promise<void> {
    await sharing.shareText(`${text[language]}\n\n${attribution}`);
  }

  return (
    <>
      <View ref={cardRef} collapsable={false}>
        <HeroPanel
          style={{ minHeight: 240, alignItems: 'center', justifyContent: 'space-between' }}
        >
          <Icon icon={EMOTION_ICONS[emotion]} size={28} color="ornament" />
          <LiveText variant="title" weight="medium" scale={0.92} color="onHero" isCentered>
            {text[language]}
          </LiveText>
          <Text variant="caption" color="onHeroMuted" isCentered>
            {attribution}
          </Text>
        </HeroPanel>
      </View>
      <Row justify="center">
        <FavouriteButton affirmationId={id} variant="secondary" />
        <IconButton
          variant="secondary"
          icon={Share2}
          label={t('shareText')}
          onPress={() => void shareText().catch(showFailure)}
        />
        <IconButton
          variant="secondary"
          icon={ImageIcon}
          label={t('shareImage')}
          onPress={shareImage}
        />
      </Row>
      <SourceCard key={id} sourceRef={sourceRef} />
      <Text variant="caption" color="textMuted" isCentered>
        {t('authorship')}
      </Text>
    </>
  );
}
