import { MAX_QUESTION_LENGTH } from '@companion/contracts/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Photo } from '../../../ports/photos';
import { Column, IconButton, Row, Text, TextField, useFailureToast } from '../../../ui';
import { EMPTY_DRAFT, hasContent, type Draft } from './draft';
import { AttachedPhoto, AttachPhotoButton } from './photo-attachment';

const MAX_FIELD_HEIGHT = 132;
/** The length from which the character counter is shown. */
const MIN_COUNTED_LENGTH = 0.75 * MAX_QUESTION_LENGTH;

interface ComposerProps {
  draft: Draft;
  onDraftChange: (draft: Draft) => void;
  /** Resolves once the question is stored. */
  onSend: (text: string, photo?: Photo) => Promise<void>;
  /** Present while an answer is in progress. Its button replaces Send. */
  onStop?: () => void;
}

export function Composer({ draft, onDraftChange, onSend, onStop }: ComposerProps): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const showFailure = useFailureToast();
  const { text, photo } = draft;
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;

  function sendDraft(): void {
    Keyboard.dismiss();
    onDraftChange(EMPTY_DRAFT);
    onSend(question || t('photo.defaultQuestion'), photo).catch((error: unknown) => {
      onDraftChange(draft);
      showFailure(error);
    });
  }

  return (
    <>
      {photo && <AttachedPhoto photo={photo} onRemove={() => onDraftChange({ text })} />}
      <Row gap="sm" align="flex-end">
        <AttachPhotoButton
          onPhotoSelected={(newPhoto) => onDraftChange({ text, photo: newPhoto })}
        />
        <Column fills>
          <TextField
            multiline
            isLabelHidden
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={(newText) => onDraftChange({ text: newText, photo })}
            style={{ maxHeight: MAX_FIELD_HEIGHT }}
          />
        </Column>
        {onStop ? (
          <IconButton
            variant="secondary"
            icon={Square}
            isFilled
            label={t('composer.stop')}
            onPress={onStop}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t('composer.send')}
            isDisabled={!hasContent(draft) || isTooLong}
            onPress={sendDraft}
          />
        )}
      </Row>
      {question.length >= MIN_COUNTED_LENGTH && (
        <Row justify="flex-end">
          {isTooLong && (
            <Text role="alert" variant="micro" color="danger">
              {t('composer.tooLong')}
            </Text>
          )}
          <Text
            variant="micro"
            language="en"
            color={isTooLong ? 'danger' : 'textMuted'}
          >{`${question.length} / ${MAX_QUESTION_LENGTH}`}</Text>
        </Row>
      )}
    </>
  );
}
