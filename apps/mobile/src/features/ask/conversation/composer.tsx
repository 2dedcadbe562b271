import { MAX_QUESTION_LENGTH } from '@companion/contracts/chat';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Photo } from '../../../ports/photos';
import {
  Column,
  DiscardGuard,
  IconButton,
  Row,
  Text,
  TextField,
  useFailureToast,
} from '../../../ui';
import { AttachedPhoto, AttachPhotoButton } from './photo-attachment';

const MAX_FIELD_HEIGHT = 132;

interface ComposerProps {
  isAnswering: boolean;
  /** Resolves once the question is stored. */
  onSend: (text: string, photo?: Photo) => Promise<void>;
  onStop: () => void;
}

export function Composer({ isAnswering, onSend, onStop }: ComposerProps): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const showFailure = useFailureToast();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<Photo>();
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const hasDraft = question !== '' || photo !== undefined;

  function sendDraft(): void {
    Keyboard.dismiss();
    setText('');
    setPhoto(undefined);
    onSend(question || t('photo.defaultQuestion'), photo).catch((error: unknown) => {
      setText(text);
      setPhoto(photo);
      showFailure(error);
    });
  }

  return (
    <>
      {photo && <AttachedPhoto photo={photo} onRemove={() => setPhoto(undefined)} />}
      <Row gap="sm" align="flex-end">
        <AttachPhotoButton onPhotoSelected={setPhoto} />
        <Column fills>
          <TextField
            multiline
            isLabelHidden
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={setText}
            style={{ maxHeight: MAX_FIELD_HEIGHT }}
          />
        </Column>
        {isAnswering ? (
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
            isDisabled={!hasDraft || isTooLong}
            onPress={sendDraft}
          />
        )}
      </Row>
      {question !== '' && (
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
      <DiscardGuard hasDraft={hasDraft} />
    </>
  );
}
