import { MAX_IMAGE_PROMPT_LENGTH } from '@companion/contracts/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../services/content';
import { RequestErrorNotice } from '../../services/requests';
import { GemBalance, GemIcon, IMAGE_COST_GEMS } from '../../services/wallet';
import { Button, Notice, Row, Screen, spacing, Text } from '../../ui';
import { CalligraphyPicker } from './calligraphy-picker';
import { GenerationProgress } from './generation-progress';
import { PromptField } from './prompt-field';
import { RecentImages } from './recent-images';
import { StylePicker } from './style-picker';
import { useImageStudio } from './use-image-studio';

export function ImageStudioScreen(): ReactNode {
  const { t } = useTranslation('image-studio');
  const studio = useImageStudio();
  const { draft, rejection, requestError, textState, updateDraft, submitDraft } = studio;

  // Links are hidden during generation, because an unfocused screen cannot be captured.
  if (studio.isGenerating) {
    return (
      <Screen title={t('title')}>
        <GenerationProgress
          typesettingJob={studio.typesettingJob}
          onCancel={studio.cancelGeneration}
        />
      </Screen>
    );
  }

  // On a small phone the prompt field is below the fold, so its problem is shown in the footer.
  const footer = (
    <>
      {rejection && (
        <Notice
          tone="warning"
          message={
            rejection.text ??
            t(`problems.${rejection.reason}`, { maxLength: MAX_IMAGE_PROMPT_LENGTH })
          }
        />
      )}
      {requestError ? (
        <RequestErrorNotice
          code={requestError.code}
          retryTime={requestError.retryTime}
          onRetry={submitDraft}
        />
      ) : (
        <Button icon={Sparkles} label={t('generate')} onPress={submitDraft} />
      )}
      <Row gap="xs" justify="center">
        <GemIcon size={16} />
        <Text variant="caption" color="textMuted">
          {requestError ? t('refunded') : t('cost', { gems: IMAGE_COST_GEMS })}
        </Text>
      </Row>
    </>
  );
  return (
    <Screen
      layout="form"
      title={t('title')}
      headerAction={
        <Row style={{ marginEnd: spacing.sm }}>
          <GemBalance />
        </Row>
      }
      footer={footer}
    >
      <StylePicker selectedStyle={draft.style} onSelect={(style) => updateDraft({ style })} />
      {draft.style === 'calligraphy' &&
        (textState.status === 'failed' ? (
          <ContentPlaceholder state={textState} />
        ) : (
          <CalligraphyPicker
            selectedChoice={draft.choice}
            onSelect={(choice) => updateDraft({ choice })}
          />
        ))}
      <PromptField draft={draft} onChange={(prompt) => updateDraft({ prompt })} />
      <RecentImages />
    </Screen>
  );
}
