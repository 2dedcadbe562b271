import ImageIcon from 'lucide-react-native/icons/image';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDependencies } from '../../../../ports/dependencies';
import { ContentPlaceholder } from '../../../../services/content';
import {
  Button,
  Column,
  HeroPanel,
  Row,
  Text,
  useFailureToast,
  useShareView,
} from '../../../../ui';
import { useShareableVerse } from './use-shareable-verse';

/** The verse as the picture that will be shared, below the buttons that share it. */
export function VerseImage({ verseId }: { verseId: number }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { sharing } = useDependencies();
  const showFailure = useFailureToast();
  const viewRef = useRef<View>(null);
  const shareImage = useShareView(viewRef, 'verse.png');
  const state = useShareableVerse(verseId);
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;

  const { arabicText, text, language, translator, label, plainText } = state.value;
  const textProps = { isCentered: true, allowFontScaling: false };
  return (
    <>
      <Row gap="sm" wraps>
        <Button
          variant="secondary"
          label={t('verse.shareText')}
          onPress={() => void sharing.shareText(plainText).catch(showFailure)}
          style={{ flexGrow: 1 }}
        />
        <Button
          icon={ImageIcon}
          label={t('verse.shareImage')}
          onPress={shareImage}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <View ref={viewRef} collapsable={false}>
        <HeroPanel style={{ minHeight: 320, justifyContent: 'center', borderRadius: 0 }}>
          <Text {...textProps} language="ar" scale={1.15} color="onHero">
            {arabicText}
          </Text>
          <Text {...textProps} language={language} color="onHero">
            {text}
          </Text>
          <Column gap="none">
            <Text {...textProps} variant="label" color="ornament">
              {label}
            </Text>
            <Text {...textProps} variant="micro" weight="regular" color="onHeroMuted" language="en">
              {translator}
            </Text>
          </Column>
        </HeroPanel>
      </View>
    </>
  );
}
